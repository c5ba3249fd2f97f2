{% if errors %}<p class="error-text" id="{{ name }}-error" role="alert">{{ errors.0 }}</p>{% endif %}
