import factory

from haulyard.enquiries.models import Enquiry
from haulyard.listings.tests.factories import ListingFactory


class EnquiryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Enquiry

    listing = factory.SubFactory(ListingFactory)
    seller = factory.SelfAttribute("listing.seller")
    name = "Pat Quinn"
    contact = "pat@example.com"
    message = "Is it still available?"
