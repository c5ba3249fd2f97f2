{% extends "website/layout.html" %}
{% load humanize website %}

{% block title %}{{ dealer.business_name }}, {{ dealer.locality }} | Haulyard{% endblock %}
{% block metadata %}
  {% include "website/includes/metadata.html" with path=dealer|dealer_path title=dealer.business_name description="Stock for sale at "|add:dealer.business_name %}
{% endblock %}

{% block content %}
  <section class="hero-card spread dealer-heading">
    <div class="seller">
      {% include "website/includes/seller_avatar.html" with name=dealer.business_name %}
      <div>
        <h1>{{ dealer.business_name }}</h1>
        <p class="secondary-text">{% if dealer.street_address %}{{ dealer.street_address }}, {% endif %}{{ dealer|place }}</p>
        {% if dealer.is_verified %}<span class="badge badge-information">Verified dealer</span>{% endif %}
      </div>
    </div>
    <div class="button-row">
      <a class="button" href="tel:{{ dealer.phone }}">Call {{ dealer.phone|phone }}</a>
      <a class="button button-secondary" href="{{ dealer|directions_url }}" rel="noreferrer">Directions</a>
    </div>
  </section>

  <section class="stack">
    <h2 class="section-heading">{{ dealer_page.stock_count|intcomma }} in stock</h2>
    {% if page %}
      <nav class="chips" aria-label="Stock categories">
        {% for item in dealer_page.stock %}
          <a href="?category={{ item.value }}" {% if item.value == category %}class="chip chip-selected" aria-current="true"{% else %}class="chip"{% endif %}>{{ item.label }} <span>{{ item.count|intcomma }}</span></a>
        {% endfor %}
      </nav>
      {% include "website/includes/cards.html" with listings=page %}
      {% include "website/includes/pagination.html" %}
    {% else %}
      <p class="card secondary-text">Nothing is listed right now. Call the dealer to ask what’s coming in.</p>
    {% endif %}
  </section>
{% endblock %}
