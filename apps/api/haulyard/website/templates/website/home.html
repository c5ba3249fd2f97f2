{% extends "website/layout.html" %}
{% load humanize static website %}

{% block title %}Haulyard: trucks, trailers and parts for sale{% endblock %}
{% block metadata %}
  {% include "website/includes/metadata.html" with path="/" title="Haulyard" description="New and used trucks, trailers, utes, vans and parts for sale across Australia and New Zealand." %}
{% endblock %}

{% block content %}
  <section class="hero-card home-hero">
    <div class="stack">
      <h1>Find your next <span>truck</span></h1>
      <p class="secondary-text">{{ browse.count|intcomma }} for sale across Australia and New Zealand</p>
      {% include "website/includes/search_box.html" with action="/listings" placeholder="Try “T909 near Dubbo”" %}
    </div>
    <img src="{% static 'website/art/trucks.svg' %}" alt="" width="420" height="210">
  </section>

  <ul class="category-tiles">
    {% for category in browse.children %}
      <li>
        <a class="card" href="{% browse_path category.value %}">
          <img src="{% static 'website/art/'|add:category.value|add:'.svg' %}" alt="" width="200" height="100">
          <strong>{{ category.label }}</strong>
          <span class="caption">{{ category.count|intcomma }} for sale</span>
        </a>
      </li>
    {% endfor %}
  </ul>

  <section class="stack">
    <div class="spread section-heading"><h2>Recently added</h2><a href="/listings">See all</a></div>
    {% if listings %}
      {% include "website/includes/cards.html" %}
    {% else %}
      <p class="card secondary-text">Nothing is listed yet. Sellers add stock from the Haulyard app.</p>
    {% endif %}
  </section>
{% endblock %}
