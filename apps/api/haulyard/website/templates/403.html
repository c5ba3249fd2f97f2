{% extends "website/error.html" %}

{% block title %}No access | Haulyard{% endblock %}
{% block heading %}You don’t have access to that page{% endblock %}
{% block explanation %}It is for Haulyard staff only.{% endblock %}
