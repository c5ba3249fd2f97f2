{% extends "mail/base.html" %}

{% block content %}
  <h1 style="margin:0 0 4px;font-size:20px;line-height:26px">{{ enquiry.name }} sent an enquiry</h1>
  <p style="margin:0;color:#9AA4B2">
    {{ enquiry.listing.title }}{% if enquiry.listing.stock_number %} · Stock number {{ enquiry.listing.stock_number }}{% endif %}
  </p>
  <p style="margin:20px 0">{{ enquiry.message|linebreaksbr }}</p>
  <p style="margin:0 0 20px">
    {% if enquiry.has_email_contact %}Reply to this email to reach them at{% else %}Call them on{% endif %}
    <strong>{{ enquiry.contact }}</strong>
  </p>
  {% include "mail/button.html" with url=listing_url label="View your listing" %}
{% endblock %}
