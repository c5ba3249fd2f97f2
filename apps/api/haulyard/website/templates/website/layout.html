{% extends "base.html" %}
{% load static website %}

{% block head %}
  <link rel="stylesheet" href="{% static 'website/layout.css' %}">
  {% block styles %}{% endblock %}
  {% block metadata %}{% endblock %}
  {% if structured_data %}<script type="application/ld+json">{{ structured_data|script_json }}</script>{% endif %}
{% endblock %}

{% block body %}
  <a class="skip-link" href="#main">Skip to content</a>
  <header class="site-header container">
    <a class="wordmark" href="/"><img src="{% static 'core/logo-mark.svg' %}" width="30" height="30" alt="">Haulyard</a>
    <nav aria-label="Categories">
      <a href="/trucks"{% if request.path == "/trucks" %} aria-current="page"{% endif %}>Trucks</a>
      <a href="/trailers"{% if request.path == "/trailers" %} aria-current="page"{% endif %}>Trailers</a>
      <a href="/light-commercial"{% if request.path == "/light-commercial" %} aria-current="page"{% endif %}>Utes and vans</a>
      <a href="/parts"{% if request.path == "/parts" %} aria-current="page"{% endif %}>Parts</a>
    </nav>
  </header>
  <main id="main" class="container">{% block content %}{% endblock %}</main>
  <footer class="site-footer container">
    <nav aria-label="About Haulyard">
      <a href="/safe-buying">Buying safely</a>
      <a href="/contact">Contact</a>
      <a href="/terms">Terms</a>
      <a href="/privacy">Privacy</a>
      <a href="/delete-account">Delete your account</a>
    </nav>
    <p>Place data from <a href="https://www.geonames.org">GeoNames</a>, CC BY 4.0.</p>
  </footer>
{% endblock %}
