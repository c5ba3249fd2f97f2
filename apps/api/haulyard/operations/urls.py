from django.urls import path

from haulyard.operations.health import report_liveness, report_readiness

urlpatterns = [
    path("health/live", report_liveness),
    path("health/ready", report_readiness),
]
