{% extends "website/error.html" %}

{% block title %}Form expired | Haulyard{% endblock %}
{% block heading %}That form has expired{% endblock %}
{% block explanation %}Go back, reload the page and send it again. Cookies must be switched on.{% endblock %}
