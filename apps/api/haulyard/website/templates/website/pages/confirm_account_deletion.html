{% extends "website/layout.html" %}

{% block title %}Delete your account? | Haulyard{% endblock %}

{% block content %}
  <article class="prose">
    <h1>Delete your account?</h1>
    <p>This deletes the account of <strong>{{ user.email }}</strong> and signs it out on every device. It can’t be undone.</p>
    <form class="button-row" method="post">
      {% csrf_token %}
      <a class="button button-secondary" href="/">Keep my account</a>
      <button class="button button-destructive">Delete my account</button>
    </form>
  </article>
{% endblock %}
