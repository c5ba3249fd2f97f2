{% extends "accounts/page.html" %}

{% block heading %}Too many attempts{% endblock %}
{% block introduction %}Wait a minute, then try again.{% endblock %}
