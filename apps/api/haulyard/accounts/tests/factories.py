import factory

from haulyard.accounts.models import Dealer, User


class DealerFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Dealer

    business_name = factory.Sequence(lambda index: f"Dealer {index}")
    phone = "+61255501234"
    categories = factory.LazyFunction(lambda: ["trucks", "trailers"])
    country = "AU"
    region = "NSW"
    locality = "Dubbo"
    postcode = "2830"
    street_address = "12 Depot Road"
    lat = -32.2312
    lng = 148.6213


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    name = "Sam Taylor"
    phone = "+61491570156"


class DealerUserFactory(UserFactory):
    dealer = factory.SubFactory(DealerFactory)
