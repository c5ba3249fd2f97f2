{% load humanize %}{% for option in options %}
<label class="checkbox"><input type="checkbox" name="{{ control.name }}" value="{{ option.value }}"{% if option.is_selected %} checked{% endif %}>{{ option.label }} <span>{{ option.count|intcomma }}</span></label>
{% endfor %}
