{% extends "accounts/page.html" %}

{% block main %}
  <form class="hero-card stack" method="post" novalidate>
    {% csrf_token %}
    {{ redirect_field }}
    {% block fields %}{% endblock %}
  </form>
  {% block alternatives %}{% endblock %}
{% endblock %}
