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
      {% if is_parts %}
        {% include "website/includes/search_box.html" with action=search_path placeholder="Part name or number" %}
      {% else %}
        {% include "website/includes/search_box.html" with action=search_path placeholder="Make, model or town" %}
      {% endif %}
    </div>
    {% if search.error_message %}<p class="notice notice-error" role="alert">{{ search.error_message }}</p>{% endif %}

    <div class="results-columns">
      {% include "website/includes/filters.html" %}
      <section class="stack">
        {% if search.corrected_query %}<p class="notice">Showing results for “{{ search.corrected_query }}”.</p>{% endif %}
        {% if chips %}
          <div class="chips filter-chips">
            {% for label, url in chips %}<a class="chip chip-selected" href="{{ url }}" aria-label="Remove {{ label }}">{{ label }} <span>×</span></a>{% endfor %}
          </div>
        {% endif %}
        {% if page %}
          <div class="spread results-summary">
            <h2>{{ page.paginator.count|intcomma }}{% if results.is_count_capped %}+{% endif %} for sale</h2>
            <details class="sort-menu">
              <summary>{{ search.sort.label }}</summary>
              <nav aria-label="Sort">
                {% for sort, url in sort_links %}<a href="{{ url }}"{% if sort == search.sort %} aria-current="true"{% endif %}>{{ sort.label }}</a>{% endfor %}
              </nav>
            </details>
          </div>
          {% include "website/includes/cards.html" with listings=page %}
          {% include "website/includes/pagination.html" %}
        {% else %}
          <div class="card message-card">
            <h2>Nothing matches that search</h2>
            {% if relaxations %}
              <p class="secondary-text">These wider searches have stock.</p>
              <div class="chips">
                {% for relaxation, url in relaxations %}
                  <a class="chip" href="{{ url }}">{{ relaxation.count|intcomma }}{% if relaxation.is_count_capped %}+{% endif %} {{ relaxation.label }}</a>
                {% endfor %}
              </div>
            {% endif %}
            <a class="button button-secondary" href="{{ search_path }}">See everything for sale</a>
          </div>
        {% endif %}
      </section>
    </div>
  {% endwith %}
{% endblock %}
