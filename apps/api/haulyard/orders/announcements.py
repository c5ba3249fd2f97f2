"""What each side is told when an order changes."""

from dataclasses import dataclass, replace

from haulyard.core.realtime import publish_change
from haulyard.listings.prices import format_price
from haulyard.notifications.choices import NotificationKind, NotificationTarget
from haulyard.notifications.models import Notification
from haulyard.notifications.services import notify_users
from haulyard.orders.choices import OrderFailureReason
from haulyard.orders.models import Order

LIVE_TOPIC = "orders"


@dataclass(frozen=True)
class Announcement:
    """A notification's title, and its body for each side. A side without a body is not notified.

    A body may name {amount} and {listing}.
    """

    title: str
    buyer_body: str = ""
    seller_body: str = ""


ORDER_PLACED = Announcement(
    "A buyer is paying online",
    seller_body="Your {listing} is on hold while a buyer pays {amount}.",
)
ORDER_PAID = Announcement(
    "Payment received",
    buyer_body="You paid {amount} for the {listing}. Tap for the seller's contact details.",
    seller_body="A buyer paid {amount} for your {listing}. Tap for their contact details.",
)
PAYMENT_NOT_ACCEPTED = Announcement(
    "We're refunding your payment",
    buyer_body="Your {amount} for the {listing} arrived after the order had closed.",
)
ORDER_REFUNDED = Announcement(
    "Payment refunded",
    buyer_body="We've refunded your {amount} for the {listing}.",
    seller_body="We've refunded the {amount} that a buyer paid for your {listing}.",
)
# The seller was never told of this payment, and may have another buyer's of the same amount.
LATE_PAYMENT_REFUNDED = replace(ORDER_REFUNDED, seller_body="")
HOLD_RELEASED_BODY = "Your {listing} is open to other buyers again."
ANNOUNCEMENTS_BY_FAILURE_REASON = {
    OrderFailureReason.DECLINED: Announcement("Payment declined", seller_body=HOLD_RELEASED_BODY),
    OrderFailureReason.EXPIRED: Announcement(
        "Order lapsed",
        buyer_body="Your payment for the {listing} didn't arrive in time.",
        seller_body=HOLD_RELEASED_BODY,
    ),
    OrderFailureReason.CANCELLED_BY_BUYER: Announcement(
        "The buyer cancelled", seller_body=HOLD_RELEASED_BODY
    ),
    OrderFailureReason.CANCELLED_BY_SELLER: Announcement(
        "The seller cancelled", buyer_body="Don't send the {amount} for the {listing}."
    ),
    OrderFailureReason.LISTING_UNAVAILABLE: Announcement(
        "Order cancelled",
        buyer_body="The {listing} is no longer for sale. Don't send the {amount}.",
    ),
}


def announce_order_change(order: Order, announcement: Announcement) -> None:
    bodies_by_user = {order.buyer: announcement.buyer_body, order.seller: announcement.seller_body}
    notify_users(
        [
            Notification(
                user=user,
                kind=NotificationKind.ORDER,
                title=announcement.title,
                body=body.format(
                    amount=format_price(
                        order.amount, order.currency, home_currency=user.home_currency
                    ),
                    listing=order.listing.title,
                ),
                target_type=NotificationTarget.ORDER,
                target_id=order.id,
            )
            for user, body in bodies_by_user.items()
            if body
        ]
    )
    publish_change(user_ids=[order.buyer_id, order.seller_id], topic=LIVE_TOPIC)
