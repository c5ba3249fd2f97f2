{% extends "base.html" %}
{% load static %}

{% block title %}Sign in | Haulyard{% endblock %}

{% block head %}
  <meta name="robots" content="noindex">
  <link rel="stylesheet" href="{% static 'accounts/sign-in.css' %}">
{% endblock %}

{% block content %}
  <header class="sign-in-heading">
    <h1>{% block heading %}{% endblock %}</h1>
    <p class="secondary-text">{% block introduction %}{% endblock %}</p>
  </header>
  {% for message in messages %}<p class="notice notice-{{ message.level_tag }}" role="alert">{{ message }}</p>{% endfor %}
  {% block main %}
    <a class="button" href="{% url 'account_login' %}">Back to sign-in</a>
  {% endblock %}
{% endblock %}
