{% extends "accounts/page.html" %}

{% block heading %}Start from the app{% endblock %}
{% block introduction %}This sign-in link can’t be used. Go back to the Haulyard app and tap Sign in.{% endblock %}

{% block main %}
  <a class="button" href="app.haulyard://">Back to the app</a>
  {% if form.errors %}<p class="sign-in-note">Invalid parameters: {{ form.errors|join:", " }}</p>{% endif %}
{% endblock %}
