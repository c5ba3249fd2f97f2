from django.db import models
from django.db.models import Q

from haulyard.accounts.models import User
from haulyard.core.models import BaseModel
from haulyard.listings.models import Listing


class Enquiry(BaseModel):
    listing = models.ForeignKey(Listing, on_delete=models.CASCADE, related_name="enquiries")
    # A copy of listing.seller, so that the inbox reads one index.
    seller = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="received_enquiries", db_index=False
    )
    from_user = models.ForeignKey(
        User, null=True, blank=True, on_delete=models.CASCADE, related_name="sent_enquiries"
    )
    name = models.CharField(max_length=100)
    # An email address, or a phone number in E.164 form.
    contact = models.CharField(max_length=254)
    message = models.TextField(max_length=2000)
    read = models.BooleanField(default=False)
    mailed_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        verbose_name_plural = "enquiries"
        indexes = [
            models.Index(name="enquiry_inbox", fields=["seller", "-created_at"]),
            models.Index(name="enquiry_unread", fields=["seller"], condition=Q(read=False)),
            models.Index(
                name="enquiry_unmailed", fields=["created_at"], condition=Q(mailed_at=None)
            ),
        ]
        constraints = [
            models.CheckConstraint(
                name="enquiry_is_answerable",
                condition=~Q(name="") & ~Q(contact="") & ~Q(message=""),
            ),
        ]

    def __str__(self) -> str:
        return f"Enquiry {self.id}"

    @property
    def has_email_contact(self) -> bool:
        return "@" in self.contact
