{% load humanize %}
{% if page.has_other_pages %}
  <nav class="pagination" aria-label="Pages">
    {% if page.has_previous %}<a class="button button-secondary" rel="prev" href="{% querystring page=page.previous_page_number %}">Previous</a>{% endif %}
    <span class="secondary-text">Page {{ page.number }} of {{ page.paginator.num_pages|intcomma }}</span>
    {% if page.has_next %}<a class="button button-secondary" rel="next" href="{% querystring page=page.next_page_number %}">Next</a>{% endif %}
  </nav>
{% endif %}
