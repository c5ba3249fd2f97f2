<div class="field">
  <label for="{{ control.name }}">{{ control.label }}</label>
  <select id="{{ control.name }}" name="{{ control.name }}">
    <option value="">Any</option>
    {% for option in control.options %}<option value="{{ option.value }}"{% if option.is_selected %} selected{% endif %}>{{ option.label }}</option>{% endfor %}
  </select>
</div>
