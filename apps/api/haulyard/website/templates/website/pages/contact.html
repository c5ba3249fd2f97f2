{% extends "website/layout.html" %}

{% block title %}Contact us | Haulyard{% endblock %}
{% block metadata %}
  {% include "website/includes/metadata.html" with path=request.path title="Contact us" description="How to reach the people who run Haulyard." %}
{% endblock %}

{% block content %}
  <article class="prose">
    <h1>Contact us</h1>
    <p>For a question about a listing, contact its seller from the listing’s page. For anything else, write to us.</p>
    <div class="card stack">
      <p><strong>{{ operator.name }}</strong>{% if operator.business_number %}<br>{{ operator.business_number }}{% endif %}</p>
      <p>{{ operator.address }}</p>
      <a class="button" href="mailto:{{ operator.email }}">{{ operator.email }}</a>
    </div>
  </article>
{% endblock %}
