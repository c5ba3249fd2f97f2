from django.urls import path

from haulyard.locations.views import LocalityListView

urlpatterns = [path("localities", LocalityListView.as_view(), name="locality-list")]
