{% extends "orders/checkout.html" %}
{% block title %}Test checkout | Haulyard{% endblock %}
{% block heading %}Test checkout{% endblock %}
{% block checkout %}
  <form class="stack" method="post">
    {% csrf_token %}
    <div class="field">
      <label for="{{ form.card_number.id_for_label }}">Card number</label>
      {{ form.card_number }}
      {{ form.card_number.errors }}
    </div>
    <button class="button">Pay {{ order.formatted_amount }}</button>
  </form>
  <dl class="card account-details">
    <div><dt>Approved</dt><dd>{{ approved_card }}</dd></div>
    <div><dt>Declined</dt><dd>{{ declined_card }}</dd></div>
  </dl>
  <p class="secondary-text">No money moves on this page.</p>
{% endblock %}
