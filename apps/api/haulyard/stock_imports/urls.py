from django.urls import path

from haulyard.stock_imports import views

urlpatterns = [
    path("me/stock-imports", views.StockImportListView.as_view()),
    path("me/stock-imports/<uuid:stock_import_id>", views.StockImportView.as_view()),
    path("me/stock-imports/<uuid:stock_import_id>/rows", views.StockImportRowListView.as_view()),
    path("me/stock-imports/<uuid:stock_import_id>/commit", views.CommitStockImportView.as_view()),
    path("me/stock-imports/<uuid:stock_import_id>/retry-photos", views.RetryPhotosView.as_view()),
    path("me/stock-import-keys", views.StockImportKeyListView.as_view()),
    path("me/stock-import-keys/<uuid:key_id>", views.StockImportKeyView.as_view()),
    path("me/stock-export", views.StockExportView.as_view()),
]
