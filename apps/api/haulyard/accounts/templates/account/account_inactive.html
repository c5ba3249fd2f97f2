{% extends "accounts/page.html" %}

{% block heading %}This account can’t sign in{% endblock %}
{% block introduction %}If you think that’s a mistake, <a href="/contact">contact us</a>.{% endblock %}
