<details class="filters"{% if search.error_message %} open{% endif %}>
  <summary class="button button-secondary">Filters{% if chips %} · {{ chips|length }}{% endif %}</summary>
  <form class="card stack" action="{{ search_path }}" aria-label="Filters">
    {% for name, value in form.hidden_values %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
    {% if request.GET.sort %}<input type="hidden" name="sort" value="{{ search.sort }}">{% endif %}
    <div class="field-pairs">
      {% if is_parts %}
        <div class="field">
          <label for="part_number">Part number</label>
          <input id="part_number" name="part_number" value="{{ search.filters.part_number }}" maxlength="60">
        </div>
        <div class="field">
          <label for="fits_make">Fits make</label>
          <input id="fits_make" name="fits_make" value="{{ search.filters.fits_make|first }}" maxlength="60">
        </div>
      {% endif %}
      <div class="field">
        <label for="near">Near</label>
        <input id="near" name="near" value="{% firstof search.place_label request.GET.near %}" maxlength="80" placeholder="Town">
      </div>
      {% include "website/includes/select.html" with control=form.radius %}
      {% for control in form.bounds %}{% include "website/includes/select.html" %}{% endfor %}
    </div>
    {% for control in form.checkbox_groups %}
      <fieldset>
        <legend>{{ control.label }}</legend>
        {% include "website/includes/checkboxes.html" with options=control.first_options %}
        {% if control.further_options %}
          <details>
            <summary>{{ control.further_options|length }} more</summary>
            {% include "website/includes/checkboxes.html" with options=control.further_options %}
          </details>
        {% endif %}
      </fieldset>
    {% endfor %}
    <div class="filters-submit"><button class="button">Apply filters</button></div>
  </form>
</details>
