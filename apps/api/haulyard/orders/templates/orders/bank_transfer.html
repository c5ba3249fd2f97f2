{% extends "orders/checkout.html" %}
{% load tz %}
{% block title %}Pay by bank transfer | Haulyard{% endblock %}
{% block heading %}Pay by bank transfer{% endblock %}
{% block checkout %}
  <dl class="card account-details">
    <div><dt>Account name</dt><dd>{{ account.name }}</dd></div>
    {% if account.bsb %}<div><dt>BSB</dt><dd>{{ account.bsb }}</dd></div>{% endif %}
    <div><dt>Account number</dt><dd>{{ account.number }}</dd></div>
    <div><dt>Reference</dt><dd class="payment-reference">{{ order.payment_ref }}</dd></div>
  </dl>
  <ol class="checkout-steps">
    <li>Send exactly {{ order.formatted_amount }} in one transfer, with the reference above.</li>
    <li>We hold the listing for you until <strong>{{ order.expires_at|timezone:order.buyer.time_zone|date:"g:i a, l j F" }}</strong>.</li>
    <li>When the money arrives, we notify you and show the seller's contact details.</li>
  </ol>
  <p class="secondary-text">We never send different account details by email, text or phone.</p>
{% endblock %}
