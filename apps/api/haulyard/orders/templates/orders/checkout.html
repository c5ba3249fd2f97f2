{% extends "base.html" %}
{% load static %}
{% block head %}
  <meta name="robots" content="noindex">
  <link rel="stylesheet" href="{% static 'orders/checkout.css' %}">
{% endblock %}
{% block content %}
  <h1 class="order-{{ order.status }}">{% block heading %}{% endblock %}</h1>
  <section class="hero-card order-summary" aria-label="Order">
    <p class="secondary-text">{{ order.get_kind_display }} in {{ order.currency }}</p>
    <p class="order-amount">{{ order.formatted_amount }}</p>
    <p>{{ order.listing.title }}</p>
  </section>
  {% block checkout %}{% endblock %}
  <a class="button {% block return_button_class %}button-secondary{% endblock %}" href="app.haulyard://orders/{{ order.id }}">Back to the app</a>
{% endblock %}
