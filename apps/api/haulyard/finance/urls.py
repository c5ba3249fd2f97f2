from django.urls import path

from haulyard.finance.views import FinanceApplicationsView

urlpatterns = [path("finance-applications", FinanceApplicationsView.as_view())]
