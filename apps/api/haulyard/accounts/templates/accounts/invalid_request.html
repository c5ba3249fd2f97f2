{% extends "accounts/page.html" %}

{% block heading %}Start from the app{% endblock %}
{% block introduction %}This sign-in link can’t be used. Go back to the Haulyard app and tap Sign in.{% endblock %}

{% block main %}
  {% if form.errors %}<p class="secondary-text">Invalid parameters: {{ form.errors|join:", " }}</p>{% endif %}
{% endblock %}
