from django.urls import path

from haulyard.orders.views import OrderCancelView, OrdersView, OrderView, PaymentConfirmationView

urlpatterns = [
    path("orders", OrdersView.as_view()),
    path("orders/<uuid:order_id>", OrderView.as_view()),
    path("orders/<uuid:order_id>/cancel", OrderCancelView.as_view()),
    path("payment-confirmations", PaymentConfirmationView.as_view()),
]
