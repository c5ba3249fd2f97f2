{% extends "website/layout.html" %}
{% load humanize static website %}

{% block title %}{{ listing.title }} for sale in {{ listing.locality }} | Haulyard{% endblock %}
{% block styles %}<link rel="stylesheet" href="{% static 'website/listing.css' %}">{% endblock %}
{% block metadata %}
  {% with price=listing.price|price:listing.currency %}
    {% include "website/includes/metadata.html" with path=listing.get_absolute_url title=listing.title|add:" · "|add:price description=listing.description|default:listing.title %}
  {% endwith %}
  {% if listing.status != "active" %}<meta name="robots" content="noindex">{% endif %}
{% endblock %}

{% block content %}
  <div class="listing-heading">
    <nav class="caption" aria-label="Breadcrumb">
      <a href="{% browse_path listing.category %}">{{ listing.get_category_display }}</a>
      {% if subcategory %} / <a href="{% browse_path listing.category subcategory.slug %}">{{ subcategory.plural_label }}</a>{% endif %}
    </nav>
    <h1>{{ listing.title }}</h1>
    <p class="secondary-text">{{ listing.get_condition_display }} · {{ listing|place }}</p>
  </div>
  {% if listing.status != "active" %}<p class="notice">This listing has been {{ listing.status }}.</p>{% endif %}

  {% if listing.status != "removed" %}
    <div class="listing-columns">
      {% include "website/includes/gallery.html" %}

      <section class="hero-card stack listing-offer" aria-label="Price and seller">
        <div>
          <p class="spread"><strong class="listing-price">{{ listing.price|price:listing.currency }}</strong>{% include "website/includes/listing_badge.html" %}</p>
          {% if listing.poa %}<p class="caption">Price on application</p>{% endif %}
          {% if listing.price_ex_gst %}<p class="caption">Inc GST · {{ listing.price_ex_gst|price:listing.currency }} ex GST</p>{% endif %}
        </div>
        <div class="seller">
          {% include "website/includes/seller_avatar.html" with dealer=seller.dealer name=seller.name %}
          <div>
            {% if seller.dealer %}<a href="{{ seller.dealer|dealer_path }}">{{ seller.name }}</a>{% else %}<strong>{{ seller.name }}</strong>{% endif %}
            <p class="caption">
              {% if seller.dealer.is_verified %}<span class="verified-text">Verified dealer</span>{% else %}{{ seller.type.label }}{% endif %}
              {% if seller.dealer %} · {{ seller.stock_count|intcomma }} in stock{% endif %}
            </p>
          </div>
        </div>
        {% if listing.status == "active" %}
          <div class="button-row contact-buttons">
            {% if seller.phone %}<a class="button call-button" href="tel:{{ seller.phone }}">Call {{ seller.phone|phone }}</a>{% endif %}
            <a class="button button-secondary message-button" href="#enquiry">Message</a>
            <a class="button button-secondary" href="{{ listing|directions_url }}" rel="noreferrer">Directions</a>
          </div>
          <p class="caption">{% if listing.street_address %}{{ listing.street_address }}, {% endif %}{{ listing|place }}</p>
        {% endif %}
      </section>

      <div class="stack listing-details">
        {% if listing.description %}
          <section class="card stack"><h2>Description</h2><p>{{ listing.description|linebreaksbr }}</p></section>
        {% endif %}
        <section class="card stack"><h2>Specifications</h2>{% include "website/includes/specifications.html" %}</section>
      </div>

      {% if listing.status == "active" %}{% include "website/includes/enquiry_form.html" %}{% endif %}
    </div>
  {% endif %}

  {% if similar_listings %}
    <section class="stack">
      <h2 class="section-heading">Similar listings</h2>
      {% include "website/includes/cards.html" with listings=similar_listings %}
    </section>
  {% endif %}
{% endblock %}
