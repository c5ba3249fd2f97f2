{% extends "mail/base.html" %}
{% block content %}
  <h1 style="margin:0 0 12px;font-size:20px">Payment received</h1>
  <p style="margin:0;color:#9AA4B2">{{ order.get_kind_display }} in {{ order.currency }}</p>
  <p style="margin:4px 0 16px;color:#FF8A33;font-size:24px;font-weight:700">{{ order.formatted_amount }}</p>
  <p style="margin:0 0 16px">
    <strong>{{ order.listing.title }}</strong><br>
    Reference: {{ order.payment_ref }}<br>
    {{ contact_label }}: {{ contact }}
  </p>
  <p style="margin:0">Get in touch to arrange the handover. The order is under Orders in the Haulyard app.</p>
{% endblock %}
