{% extends "accounts/page.html" %}

{% block heading %}Email sign-in isn’t working right now{% endblock %}
{% block introduction %}The problem is on our side. Try again in a few minutes. You can still search and contact sellers without signing in.{% endblock %}
