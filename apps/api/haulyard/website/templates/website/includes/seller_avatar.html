{% load website %}
{% if dealer.logo_key %}<img class="avatar" src="{% media_url dealer.logo_key %}" alt="">{% else %}<span class="avatar" aria-hidden="true">{{ name|first|upper }}</span>{% endif %}
