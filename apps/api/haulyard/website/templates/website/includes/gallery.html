{% load static website %}
<section class="gallery" aria-label="Photos and videos">
  <div class="gallery-slides" tabindex="0" role="group" aria-label="Slides">
    {% for asset in assets %}
      {% if asset.is_video %}
        <video id="slide-{{ forloop.counter }}" src="{% media_url asset.video_key %}" poster="{% media_url asset.gallery_key %}" preload="none" controls playsinline></video>
      {% else %}
        <a id="slide-{{ forloop.counter }}" href="{% media_url asset.full_key %}">
          <img src="{% media_url asset.gallery_key %}" alt="Photo {{ forloop.counter }} of {{ listing.title }}"{% if asset.width > asset.height %} class="landscape-photo"{% endif %}{% if not forloop.first %} loading="lazy"{% endif %}>
        </a>
      {% endif %}
    {% empty %}
      <img src="{% static 'website/art/'|add:listing.category|add:'.svg' %}" alt="No photos" class="gallery-placeholder">
    {% endfor %}
  </div>
  {% if assets|length > 1 %}
    <div class="gallery-thumbnails">
      {% for asset in assets %}
        <a href="#slide-{{ forloop.counter }}"{% if asset.is_video %} class="video-thumbnail"{% endif %}>
          <img src="{% media_url asset.card_key %}" alt="Show {{ asset.is_video|yesno:'video,photo' }} {{ forloop.counter }}" loading="lazy">
        </a>
      {% endfor %}
    </div>
  {% endif %}
</section>
