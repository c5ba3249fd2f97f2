{% extends "mail/base.html" %}
{% load humanize %}

{% block content %}
  <h1 style="margin:0;font-size:24px;line-height:30px">New this week</h1>
  <p style="margin:4px 0 0;color:#9AA4B2">{{ subject }}.</p>
  {% for section in sections %}
    <h2 style="margin:24px 0 4px;padding-top:20px;border-top:1px solid #222A36;font-size:17px">
      {{ section.name }} <span style="color:#FF8A33;font-size:13px;white-space:nowrap">{{ section.match_count|intcomma }} new</span>
    </h2>
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      {% for listing in section.listings %}
        <tr>
          <td width="124" valign="top" style="padding:8px 0">
            {% if listing.photo_url %}<img src="{{ listing.photo_url }}" width="112" alt="" style="display:block;border-radius:10px">{% endif %}
          </td>
          <td style="padding:8px 0">
            <a href="{{ listing.url }}" style="color:#F4F6F9;font-weight:600;text-decoration:none">
              {{ listing.title }}<br>
              <span style="font-size:17px;font-weight:700">{{ listing.price }}</span><br>
              <span style="color:#9AA4B2;font-size:13px;font-weight:400">{{ listing.location }}</span>
            </a>
          </td>
        </tr>
      {% endfor %}
    </table>
    <p style="margin:8px 0 0"><a href="{{ section.results_url }}" style="color:#FBBF24;font-weight:600">See all results</a></p>
  {% endfor %}
{% endblock %}

{% block footer %}
  You get this email on Mondays because you switched on the weekly digest for a saved search.
  <a href="{{ unsubscribe_url }}" style="color:#FBBF24">Unsubscribe</a>
{% endblock %}
