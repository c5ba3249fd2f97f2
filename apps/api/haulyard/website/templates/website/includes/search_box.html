{% load static %}
<form class="search-box" role="search" action="{{ action }}">
  <input type="search" name="q" value="{{ request.GET.q }}" maxlength="200" aria-label="Search" placeholder="{{ placeholder }}">
  <button class="button"><img src="{% static 'website/icons/search.svg' %}" alt="Search" width="20" height="20"></button>
</form>
