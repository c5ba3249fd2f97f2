import json
from typing import Any

import phonenumbers
from django import template
from django.template.context import RequestContext
from django.utils.safestring import SafeString, mark_safe

from haulyard.accounts.models import Dealer
from haulyard.core.links import build_public_url
from haulyard.core.storage import build_media_url
from haulyard.listings.models import Listing
from haulyard.website.paths import build_browse_path, build_dealer_path
from haulyard.website.prices import format_marked_price

register = template.Library()
register.simple_tag(build_browse_path, name="browse_path")
register.filter("dealer_path", build_dealer_path)
register.filter("price", format_marked_price)

# A script element's text has no entities, so these are written as JSON escapes.
SCRIPT_ESCAPES = {ord("<"): "\\u003C", ord(">"): "\\u003E", ord("&"): "\\u0026"}


@register.simple_tag(takes_context=True, name="media_url")
def get_media_url(context: RequestContext, key: str) -> str:
    return build_media_url(key, context.request)


@register.simple_tag(takes_context=True, name="public_url")
def get_public_url(context: RequestContext, path: str) -> str:
    return build_public_url(path, context.request)


@register.filter(name="phone")
def format_phone(number: str) -> str:
    international = phonenumbers.PhoneNumberFormat.INTERNATIONAL
    return phonenumbers.format_number(phonenumbers.parse(number), international)


@register.filter(name="place")
def format_place(owner: Listing | Dealer) -> str:
    return ", ".join(filter(None, dict.fromkeys([owner.locality, owner.region])))


@register.filter(name="directions_url")
def build_directions_url(owner: Listing | Dealer) -> str:
    return f"https://www.google.com/maps/dir/?api=1&destination={owner.lat},{owner.lng}"


@register.filter(name="script_json")
def format_script_json(data: dict[str, Any]) -> SafeString:
    return mark_safe(json.dumps(data).translate(SCRIPT_ESCAPES))  # noqa: S308 (escaped above)
