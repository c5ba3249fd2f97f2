{% extends "website/layout.html" %}
{% load static %}

{% block content %}
  <section class="message-card">
    <img src="{% static 'website/art/trucks.svg' %}" alt="" width="280" height="140">
    <h1>{% block heading %}{% endblock %}</h1>
    <p class="secondary-text">{% block explanation %}{% endblock %}</p>
    <a class="button" href="/">See what’s for sale</a>
  </section>
{% endblock %}
