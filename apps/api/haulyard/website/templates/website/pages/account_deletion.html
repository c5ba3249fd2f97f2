{% extends "website/layout.html" %}

{% block title %}Delete your account | Haulyard{% endblock %}
{% block metadata %}
  {% include "website/includes/metadata.html" with path=request.path title="Delete your account" description="How to delete a Haulyard account and its data." %}
{% endblock %}

{% block content %}
  <article class="prose">
    <h1>Delete your account</h1>
    <p>You can delete your Haulyard account in the app, under Profile, or here.</p>
    <ul>
      <li>Your profile, watch list, saved searches, requests, enquiries and drafts are deleted at once.</li>
      <li>Your active listings are removed, and pending orders are cancelled. The photos and descriptions of all your listings are deleted.</li>
      <li>We keep the record of a paid order, so that its refund or payout can be completed.</li>
    </ul>
    <p class="button-row"><a class="button button-secondary" href="{% url 'confirm_account_deletion' %}">Sign in to continue</a></p>
  </article>
{% endblock %}
