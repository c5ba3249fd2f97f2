"""Writes a seller's description from a listing's own fields, so that the two agree."""

from random import Random

from dev.demo.tables import BodyType
from haulyard.catalog.choices import Condition
from haulyard.core.choices import Country
from haulyard.listings.models import Listing

FEATURE_COUNT = 3
NEW_NOTES = (
    "In stock and ready for work, with the full factory warranty.",
    "Skip the build queue: this one is in the yard now.",
)
USED_NOTES = (
    "One owner from new, with a full service history.",
    "Fleet maintained, with workshop records available.",
    "Fresh service and good tyres all round.",
    "Straight and tidy, with only the usual marks for its age.",
    "Always shedded and ready to go straight to work.",
    "Brakes replaced this year and nothing to spend.",
)
COMPLIANCE_NOTES: dict[str, str] = {
    Country.AU: "Sold with a roadworthy.",
    Country.NZ: "Sold with a fresh inspection.",
    Country.OTHER: "Clean title. Shipping to Australia or New Zealand can be arranged.",
}
DEALER_CLOSINGS = (
    "Trade-ins welcome. Inspect at our {locality} yard, Monday to Saturday.",
    "Call the {locality} team to book an inspection. We can quote on delivery.",
    "On display in {locality}. Independent inspections are welcome.",
)
PRIVATE_CLOSINGS = (
    "Only selling because we have upgraded. Located in {locality}.",
    "The contract has finished, so it is surplus to our needs. Inspect in {locality}.",
    "Genuine sale, as I am retiring. Call to arrange a look in {locality}.",
)


def build_vehicle_description(listing: Listing, body_type: BodyType, random: Random) -> str:
    if listing.condition == Condition.NEW:
        summary = f"New {listing.title} {body_type.noun}. {random.choice(NEW_NOTES)}"
    else:
        distance = f" with {listing.odometer_km:,} km" if listing.odometer_km else ""
        summary = (
            f"{listing.title} {body_type.noun}{distance}. "
            f"{random.choice(USED_NOTES)} {COMPLIANCE_NOTES[listing.country]}"
        )
    features = random.sample(body_type.features, FEATURE_COUNT)
    closing = random.choice(DEALER_CLOSINGS if listing.dealer else PRIVATE_CLOSINGS)
    return "\n\n".join(
        [
            summary,
            "\n".join(f"• {feature}" for feature in features),
            closing.format(locality=listing.locality),
        ]
    )


def build_part_description(listing: Listing, summary: str) -> str:
    return f"{summary}\n\nPick up from {listing.locality}, or ask for a freight quote."
