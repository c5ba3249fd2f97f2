<?xml version="1.0" encoding="UTF-8"?>
{# Django's own template takes twice as long, for its date filter and the elements that go unused. #}
<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">{% for url in urlset %}
<url><loc>{{ url.location }}</loc>{% if url.lastmod %}<lastmod>{{ url.lastmod.isoformat }}</lastmod>{% endif %}</url>{% endfor %}
</urlset>
