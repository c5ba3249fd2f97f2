"""schema.org descriptions, for search engines."""

from typing import Any

from django.http import HttpRequest

from haulyard.accounts.models import Dealer
from haulyard.core.links import build_public_url
from haulyard.listings.choices import ListingKind, ListingStatus
from haulyard.listings.models import Listing
from haulyard.website.paths import build_dealer_path


def drop_empty_values(data: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in data.items() if value}


def describe_listing(
    listing: Listing, image_urls: list[str], request: HttpRequest
) -> dict[str, Any]:
    is_vehicle = listing.kind != ListingKind.PART
    availability = "InStock" if listing.status == ListingStatus.ACTIVE else "SoldOut"
    offer = {
        "@type": "Offer",
        "price": str(listing.price),
        "priceCurrency": listing.currency,
        "availability": f"https://schema.org/{availability}",
    }
    mileage = {"@type": "QuantitativeValue", "value": listing.odometer_km, "unitCode": "KMT"}
    return drop_empty_values(
        {
            "@context": "https://schema.org",
            "@type": "Vehicle" if is_vehicle else "Product",
            "name": listing.title,
            "url": build_public_url(listing.get_absolute_url(), request),
            "description": listing.description,
            "image": image_urls,
            "brand": {"@type": "Brand", "name": listing.make},
            "model": listing.model,
            "mpn": listing.part_number,
            "itemCondition": f"https://schema.org/{listing.condition.title()}Condition",
            "vehicleModelDate": is_vehicle and str(listing.year or ""),
            "mileageFromOdometer": is_vehicle and listing.odometer_km and mileage,
            "offers": listing.price and offer,
        }
    )


def describe_dealer(dealer: Dealer, request: HttpRequest) -> dict[str, Any]:
    address = {
        "@type": "PostalAddress",
        "streetAddress": dealer.street_address,
        "addressLocality": dealer.locality,
        "addressRegion": dealer.region,
        "postalCode": dealer.postcode,
    }
    return {
        "@context": "https://schema.org",
        "@type": "AutoDealer",
        "name": dealer.business_name,
        "url": build_public_url(build_dealer_path(dealer), request),
        "telephone": dealer.phone,
        "address": drop_empty_values(address),
        "geo": {"@type": "GeoCoordinates", "latitude": dealer.lat, "longitude": dealer.lng},
    }
