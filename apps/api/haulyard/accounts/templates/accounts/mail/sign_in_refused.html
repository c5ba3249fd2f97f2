{% extends "mail/base.html" %}

{% block content %}
  <p style="margin:0 0 16px">Someone asked for a Haulyard sign-in code for this address, but its account can’t sign in to the app. If you think that’s a mistake, get in touch.</p>
  {% include "mail/button.html" with url=public_url|add:"/contact" label="Contact us" %}
{% endblock %}
