{% extends "account/request_login_code.html" %}

{% block other_methods %}
  <p class="sign-in-divider">Test accounts (development only)</p>
  <form class="stack" method="post" action="{% url 'sign_in_test_account' %}">
    {% for token, account in test_accounts.items %}
      <button class="button button-secondary" name="account" value="{{ token }}">{{ account.name }} ({{ token }})</button>
    {% endfor %}
  </form>
{% endblock %}
