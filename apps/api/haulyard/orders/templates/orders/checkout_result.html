{% extends "orders/checkout.html" %}
{% block title %}Order {{ order.payment_ref }} | Haulyard{% endblock %}
{% block heading %}
  {% if order.status == "paid" %}Payment received
  {% elif order.status == "refunded" %}Payment refunded
  {% elif order.is_refund_due %}We're refunding you
  {% elif order.failure_reason == "declined" %}Payment declined
  {% else %}This checkout has closed{% endif %}
{% endblock %}
{% block checkout %}
  <p class="secondary-text">
    {% if order.status == "paid" %}The seller's contact details are in the app.
    {% elif order.status == "refunded" %}We've sent the money back.
    {% elif order.is_refund_due %}Your payment arrived after the order had closed.
    {% elif order.failure_reason == "declined" %}You haven't been charged. You can try again from the app.
    {% else %}Don't send any money for this order.{% endif %}
    Your reference is {{ order.payment_ref }}.
  </p>
{% endblock %}
{% block return_button_class %}{% endblock %}
