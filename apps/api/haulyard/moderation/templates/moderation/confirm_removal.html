{% extends "admin/base_site.html" %}

{% block content %}
  <p>The sellers cannot publish these again:</p>
  <ul>
    {% for listing in listings %}<li>{{ listing }}</li>{% endfor %}
  </ul>
  <form method="post">
    {% csrf_token %}
    <input type="hidden" name="action" value="{{ action }}">
    {% for selected_id in selected_ids %}
      <input type="hidden" name="_selected_action" value="{{ selected_id }}">
    {% endfor %}
    {{ form.as_div }}
    <p><input type="submit" value="Remove"></p>
  </form>
{% endblock %}
