{% load static %}<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#0A0E14">
    <title>{% block title %}Haulyard{% endblock %}</title>
    <link rel="icon" href="{% static 'core/logo-mark.svg' %}">
    <link rel="stylesheet" href="{% static 'core/base.css' %}">
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}
      <main class="narrow-page">
        <span class="wordmark"><img src="{% static 'core/logo-mark.svg' %}" width="30" height="30" alt="">Haulyard</span>
        {% block content %}{% endblock %}
      </main>
    {% endblock %}
  </body>
</html>
