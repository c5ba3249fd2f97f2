{% extends "website/error.html" %}

{% block title %}Something went wrong | Haulyard{% endblock %}
{% block heading %}Something went wrong on our side{% endblock %}
{% block explanation %}Please try again in a minute.{% endblock %}
