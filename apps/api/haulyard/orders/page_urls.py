from django.urls import path

from haulyard.orders.bank_transfer import show_bank_transfer_page

urlpatterns = [
    path("checkout/<str:signed_reference>", show_bank_transfer_page, name="bank-transfer-checkout"),
]
