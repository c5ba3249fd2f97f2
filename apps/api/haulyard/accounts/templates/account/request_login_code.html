{% extends "accounts/form_page.html" %}
{% load socialaccount %}

{% block heading %}{% if is_deleting_account %}Sign in to delete your account{% else %}Sign in or register{% endif %}{% endblock %}
{% block introduction %}
  {% if is_deleting_account %}Use the account’s own email. Nothing is deleted until you confirm.
  {% else %}Watch listings, get alerts and sell your own trucks, trailers and parts.{% endif %}
{% endblock %}

{% block fields %}
  <div class="field">
    <label for="email">Email</label>
    <input id="email" name="email" type="email" value="{{ form.email.value|default:'' }}" maxlength="254" placeholder="name@example.com" autocomplete="email" autocapitalize="none" spellcheck="false" required{% if form.email.errors %} aria-invalid="true" aria-describedby="email-error" autofocus{% endif %}>
    {% include "field_error.html" with name="email" errors=form.email.errors %}
  </div>
  <button class="button">Email me a code</button>
  {% if not is_deleting_account %}<p class="sign-in-note">No password needed. New here? The code creates your free account.</p>{% endif %}
{% endblock %}

{% block alternatives %}
  {% get_providers as providers %}
  {% if providers %}
    <p class="sign-in-divider">or</p>
    {% for provider in providers %}
      <form class="stack" method="post" action="{% provider_login_url provider %}">
        {% csrf_token %}
        <button class="button button-secondary">Continue with {{ provider.name }}</button>
      </form>
    {% endfor %}
  {% endif %}

  {% block other_methods %}{% endblock %}

  <p class="sign-in-note">By continuing you agree to our <a href="/terms">terms</a> and <a href="/privacy">privacy policy</a>.</p>
{% endblock %}
