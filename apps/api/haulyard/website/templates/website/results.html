{% extends "website/layout.html" %}
{% load humanize static website %}

{% block title %}{{ heading }} for sale | Haulyard{% endblock %}
{% block styles %}<link rel="stylesheet" href="{% static 'website/results.css' %}">{% endblock %}
{% block metadata %}
  {% include "website/includes/metadata.html" with path=request.path title=heading|add:" for sale" description=heading|add:" for sale from dealers and private sellers across Australia and New Zealand." %}
{% endblock %}

{% block content %}
  {% with search_path=is_parts|yesno:"/parts,/listings" %}
    <div class="results-heading">
      <h1>{{ heading }} for sale</h1>
      {% include "website/includes/search_box.html" with action=search_path placeholder=is_parts|yesno:"Part name or number,Make or model or town" %}
    </div>
    {% if error_message %}<p class="notice notice-error" role="alert">{{ error_message }}</p>{% endif %}

    <div class="results-columns">
      {% include "website/includes/filters.html" %}
      <section class="stack">
        {% if search.corrected_query %}<p class="notice">Showing results for “{{ search.corrected_query }}”.</p>{% endif %}
        {% if chips %}
          <div class="chips">
            {% for label, url in chips %}<a class="chip chip-selected" href="{{ url }}" aria-label="Remove {{ label }}">{{ label }} ×</a>{% endfor %}
          </div>
        {% endif %}
        {% if page %}
          <div class="spread results-summary">
            <h2>{{ page.paginator.count|intcomma }}{% if results.is_count_capped %}+{% endif %} for sale</h2>
            <nav class="sort-links" aria-label="Sort">
              {% for sort, url in sort_links %}<a href="{{ url }}"{% if sort == search.sort %} aria-current="true"{% endif %}>{{ sort.label }}</a>{% endfor %}
            </nav>
          </div>
          {% include "website/includes/cards.html" with listings=page %}
          {% include "website/includes/pagination.html" %}
        {% else %}
          <div class="card message-card">
            <h2>Nothing matches that search</h2>
            <div class="chips">
              {% for relaxation, url in relaxations %}
                <a class="chip" href="{{ url }}">{{ relaxation.count|intcomma }}{% if relaxation.is_count_capped %}+{% endif %} {{ relaxation.label }}</a>
              {% endfor %}
            </div>
            <a href="{{ search_path }}">See everything for sale</a>
          </div>
        {% endif %}
      </section>
    </div>
  {% endwith %}
{% endblock %}
