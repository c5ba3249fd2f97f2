from django.contrib.sitemaps import views as sitemap_views
from django.urls import path, register_converter
from django.urls.converters import StringConverter

from haulyard.catalog.choices import Category
from haulyard.website.sitemaps import SITEMAPS
from haulyard.website.views import account, app_links, home, listings, pages, results


class CategoryConverter(StringConverter):
    regex = "|".join(category.replace("_", "-") for category in Category.values)


register_converter(CategoryConverter, "category")

urlpatterns = [
    path("", home.show_home),
    path("listings", results.show_results),
    path("<category:category>", results.show_results),
    path("<category:category>/<slug:subcategory>", results.show_results),
    path("listings/<uuid:listing_id>", listings.show_listing),
    path("listings/<slug:slug>/<uuid:listing_id>", listings.show_listing),
    path("dealers/<uuid:dealer_id>", listings.show_dealer),
    path("dealers/<slug:slug>/<uuid:dealer_id>", listings.show_dealer),
    path("safe-buying", pages.show_information_page, {"name": "safe_buying"}),
    path("privacy", pages.show_information_page, {"name": "privacy"}),
    path("terms", pages.show_information_page, {"name": "terms"}),
    path("contact", pages.show_information_page, {"name": "contact"}),
    path("delete-account", pages.show_information_page, {"name": "account_deletion"}),
    path(
        "delete-account/confirm", account.confirm_account_deletion, name="confirm_account_deletion"
    ),
    path("robots.txt", pages.show_robots_rules),
    path("sitemap.xml", sitemap_views.index, {"sitemaps": SITEMAPS, "sitemap_url_name": "sitemap"}),
    path(
        "sitemap-<section>.xml",
        sitemap_views.sitemap,
        {"sitemaps": SITEMAPS, "template_name": "website/sitemap.xml"},
        name="sitemap",
    ),
    path(".well-known/apple-app-site-association", app_links.show_apple_association),
    path(".well-known/assetlinks.json", app_links.show_android_asset_links),
]
