{% extends "mail/base.html" %}

{% block content %}
  <p style="margin:0">Your Haulyard code is</p>
  <p style="margin:12px 0;color:#FF8A33;font-size:36px;font-weight:700;letter-spacing:6px;line-height:44px">{{ code }}</p>
  <p style="margin:0">Enter it on the sign-in page within 10 minutes. Never share it: we won’t ask you for it.</p>
{% endblock %}

{% block footer %}If you didn’t ask for a code, you can ignore this email.{% endblock %}
