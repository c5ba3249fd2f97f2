{% extends "admin/base_site.html" %}
{% block content %}
  <p>{{ order.get_kind_display }} for the {{ order.listing.title }}, into the {{ order.currency }} account. Copy both values from the bank statement.</p>
  <form method="post">
    {% csrf_token %}
    <input type="hidden" name="action" value="confirm_bank_transfer">
    <input type="hidden" name="_selected_action" value="{{ order.id }}">
    {{ form.as_p }}
    <input type="submit" name="confirm" value="Confirm receipt">
  </form>
{% endblock %}
