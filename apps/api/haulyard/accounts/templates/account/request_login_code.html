{% extends "accounts/page.html" %}
{% load socialaccount %}

{% block heading %}Sign in or register{% endblock %}
{% block introduction %}Watch listings, get alerts and sell your own trucks, trailers and parts.{% endblock %}

{% block main %}
  <form class="hero-card stack" method="post" novalidate>
    {% csrf_token %}
    {{ redirect_field }}
    <div class="field">
      <label for="email">Email</label>
      <input id="email" name="email" type="email" value="{{ form.email.value|default:'' }}" maxlength="254" placeholder="name@example.com" autocomplete="email" autocapitalize="none" spellcheck="false" required{% if form.email.errors %} aria-invalid="true" aria-describedby="email-error" autofocus{% endif %}>
      {% if form.email.errors %}<p class="error-text" id="email-error" role="alert">{{ form.email.errors.0 }}</p>{% endif %}
    </div>
    <button class="button">Email me a code</button>
    <p class="sign-in-note">No password needed. New here? The code creates your free account.</p>
  </form>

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
