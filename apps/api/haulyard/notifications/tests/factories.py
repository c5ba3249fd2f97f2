import uuid

import factory

from haulyard.accounts.tests.factories import UserFactory
from haulyard.notifications.models import Notification


class NotificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notification

    user = factory.SubFactory(UserFactory)
    kind = "price_drop"
    title = "Price drop"
    body = "2019 Kenworth T909 is now $90,000"
    target_type = "listing"
    target_id = factory.LazyFunction(uuid.uuid4)
