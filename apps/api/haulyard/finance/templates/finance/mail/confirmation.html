{% extends "mail/base.html" %}
{% block content %}
  <h1 style="margin:0 0 12px;font-size:20px">We have your finance application</h1>
  <p style="margin:0;color:#9AA4B2">Your reference</p>
  <p style="margin:4px 0 16px;color:#FF8A33;font-size:24px;font-weight:700">{{ reference }}</p>
  <p style="margin:0 0 16px">
    <strong>{{ listing.title }}</strong><br>
    Loan amount: {{ amount }}<br>
    Deposit: {{ deposit }}<br>
    Term: {{ term_months }} months
  </p>
  <p style="margin:0 0 20px">Our finance partner will contact you. Quote the reference when you speak to them.</p>
  {% include "mail/button.html" with url=public_url|add:listing.get_absolute_url label="View the listing" %}
{% endblock %}
{% block footer %}This is not an approval or an offer of credit.{% endblock %}
