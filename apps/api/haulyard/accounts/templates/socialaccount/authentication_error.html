{% extends "accounts/page.html" %}

{% block heading %}That didn’t work{% endblock %}
{% block introduction %}We couldn’t sign you in with that account. Try again, or use your email.{% endblock %}
