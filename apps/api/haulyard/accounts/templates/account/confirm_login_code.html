{% extends "accounts/form_page.html" %}

{% block heading %}Check your email{% endblock %}
{% block introduction %}We sent a 6-digit code to <strong>{{ email }}</strong>. It works for 10 minutes.{% endblock %}

{% block fields %}
  <div class="field">
    <label for="code">Code</label>
    <input id="code" name="code" inputmode="numeric" maxlength="12" autocomplete="one-time-code" required autofocus{% if form.code.errors %} aria-invalid="true" aria-describedby="code-error"{% endif %}>
    {% include "field_error.html" with name="code" errors=form.code.errors %}
  </div>
  <button class="button">Sign in</button>
{% endblock %}

{% block alternatives %}
  {% if can_resend %}
    <form class="stack" method="post">
      {% csrf_token %}
      {{ redirect_field }}
      <button class="button button-secondary" name="action" value="resend">Send a new code</button>
    </form>
  {% endif %}
  <a class="sign-in-link" href="{{ login_url }}">Use a different email</a>
{% endblock %}
