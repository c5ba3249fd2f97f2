{% extends "base.html" %}

{% block title %}Weekly digest | Haulyard{% endblock %}
{% block head %}<meta name="robots" content="noindex">{% endblock %}

{% block content %}
  <div class="hero-card stack">
    {% if is_subscribed %}
      <h1>Stop the weekly digest?</h1>
      <p class="secondary-text">We’ll stop the Monday email. Your saved searches and instant alerts stay as they are.</p>
      <form method="post" class="stack"><button class="button">Unsubscribe</button></form>
    {% else %}
      <h1>You’re unsubscribed</h1>
      <p class="secondary-text">We won’t send you the weekly digest. You can switch it back on under Alerts in the Haulyard app.</p>
    {% endif %}
  </div>
{% endblock %}
