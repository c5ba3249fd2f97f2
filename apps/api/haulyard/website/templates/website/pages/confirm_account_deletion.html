{% extends "website/layout.html" %}

{% block title %}Delete your account? | Haulyard{% endblock %}

{% block content %}
  <article class="prose">
    <h1>Delete your account?</h1>
    <p>This deletes the account of <strong>{{ user.email }}</strong> and signs it out on every device. It can’t be undone.</p>
    <form class="button-row" method="post">
      {% csrf_token %}
      <button class="button button-secondary" name="keep">Keep my account</button>
      <button class="button button-destructive">Delete my account</button>
    </form>
  </article>
{% endblock %}
