{% extends "website/error.html" %}

{% block title %}Page not found | Haulyard{% endblock %}
{% block heading %}We couldn’t find that page{% endblock %}
{% block explanation %}The link may be incomplete, or the listing was never published.{% endblock %}
