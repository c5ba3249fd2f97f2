from django.urls import path

from haulyard.enquiries import views

urlpatterns = [
    path("listings/<uuid:listing_id>/enquiries", views.ListingEnquiriesView.as_view()),
    path("me/enquiries", views.EnquiryListView.as_view()),
    path("me/enquiries/by-listing", views.EnquiryGroupListView.as_view()),
    path("me/enquiries/unread-count", views.UnreadEnquiryCountView.as_view()),
    path("me/enquiries/mark-read", views.MarkEnquiriesReadView.as_view()),
]
