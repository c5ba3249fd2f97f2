{% extends "accounts/page.html" %}

{% block heading %}Sign in with {{ provider.name }}{% endblock %}
{% block introduction %}{{ provider.name }} will share your name and email with Haulyard.{% endblock %}

{% block main %}
  <form class="stack" method="post">
    {% csrf_token %}
    <button class="button">Continue</button>
  </form>
{% endblock %}
