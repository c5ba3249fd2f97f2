{% load humanize static website %}
<ul class="listing-grid">
  {% for listing in listings %}
    <li>
      <a class="listing-card" href="{{ listing.get_absolute_url }}">
        <img src="{% media_url listing.cover_key %}" alt="" width="400" height="260"{% if forloop.counter > 4 %} loading="lazy"{% endif %}>
        <p class="spread photo-badges">
          <span class="badge">{{ listing.photo_count }} photo{{ listing.photo_count|pluralize }}{% if listing.video_count %} · Video{% endif %}</span>
          {% include "website/includes/listing_badge.html" %}
        </p>
        <div>
          <h3>{{ listing.title }}</h3>
          <p class="caption">
            {{ listing.get_condition_display }}
            {% if listing.part_number %} · Part no. {{ listing.part_number }}{% endif %}
            {% if listing.odometer_km %} · {{ listing.odometer_km|intcomma }} km{% endif %}
            {% if listing.axle_configuration %} · {{ listing.axle_configuration }}{% endif %}
            {% if listing.transmission %} · {{ listing.get_transmission_display }}{% endif %}
          </p>
          <p class="price-line">
            <strong>{{ listing.price|price:listing.currency }}</strong>
            {% if listing.price and listing.includes_gst %}<span class="caption">inc GST</span>{% endif %}
          </p>
          <p class="spread caption location-line">
            <span>{{ listing|place }}</span>
            {% if listing.dealer.is_verified %}<span class="verified-text">Verified dealer</span>{% else %}<span>{{ listing.seller_type.label }}</span>{% endif %}
          </p>
        </div>
      </a>
    </li>
  {% endfor %}
</ul>
