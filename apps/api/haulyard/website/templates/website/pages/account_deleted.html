{% extends "website/layout.html" %}

{% block title %}Your account has been deleted | Haulyard{% endblock %}

{% block content %}
  <article class="prose">
    <h1>Your account has been deleted</h1>
    <p>You can still browse and contact sellers without one.</p>
    <p class="button-row"><a class="button" href="/">See what’s for sale</a></p>
  </article>
{% endblock %}
