from dataclasses import dataclass

from haulyard.accounts.models import User


@dataclass(frozen=True)
class Contact:
    name: str
    phone: str
    email: str

    def __str__(self) -> str:
        return ", ".join(value for value in [self.name, self.phone, self.email] if value)


def get_contact(user: User) -> Contact:
    if user.dealer:
        return Contact(name=user.dealer.business_name, phone=user.dealer.phone, email=user.email)
    return Contact(name=user.name, phone=user.phone, email=user.email)
