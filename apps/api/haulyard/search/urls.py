from django.urls import path

from haulyard.search.views import catalog, details, results, summaries

urlpatterns = [
    path("catalog", catalog.CatalogView.as_view()),
    path("browse", summaries.BrowseView.as_view()),
    path("listings", results.ListingSearchView.as_view()),
    path("listings/facets", summaries.FacetsView.as_view()),
    path("listings/pins", summaries.PinsView.as_view()),
    path("listings/<uuid:listing_id>", details.ListingDetailView.as_view()),
    path("listings/<uuid:listing_id>/price-guide", details.PriceGuideView.as_view()),
    path("listings/<uuid:listing_id>/similar", details.SimilarListingsView.as_view()),
    path("parts", results.PartSearchView.as_view()),
    path("search/suggestions", summaries.SuggestionsView.as_view()),
    path("dealers/<uuid:dealer_id>", details.DealerPageView.as_view()),
]
