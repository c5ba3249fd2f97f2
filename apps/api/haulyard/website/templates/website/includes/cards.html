{% load humanize static website %}
<ul class="listing-grid">
  {% for listing in listings %}
    <li>
      <a class="listing-card" href="{{ listing.get_absolute_url }}">
        <img src="{% media_url listing.cover_key %}" alt="" width="400" height="260"{% if forloop.counter > 4 %} loading="lazy"{% endif %}>
        <div>
          <h3>{{ listing.title }}</h3>
          <p class="caption">
            {{ listing.get_condition_display }}
            {% if listing.part_number %} · Part no. {{ listing.part_number }}{% endif %}
            {% if listing.odometer_km %} · {{ listing.odometer_km|intcomma }} km{% endif %}
            {% if listing.axle_configuration %} · {{ listing.axle_configuration }}{% endif %}
            {% if listing.transmission %} · {{ listing.get_transmission_display }}{% endif %}
          </p>
          <p class="spread price-line">
            <strong>{{ listing.price|price:listing.currency }}</strong>
            {% include "website/includes/listing_badge.html" %}
          </p>
          <p class="spread caption">
            <span>{{ listing|place }}</span>
            <span>{% if listing.dealer.is_verified %}Verified dealer{% else %}{{ listing.seller_type.label }}{% endif %}</span>
          </p>
        </div>
      </a>
    </li>
  {% endfor %}
</ul>
