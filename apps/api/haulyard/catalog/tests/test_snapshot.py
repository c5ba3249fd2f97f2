import pytest
from django.core.cache import cache
from django.urls import reverse

from haulyard.catalog import snapshot
from haulyard.catalog.models import Make
from haulyard.catalog.selectors import resolve_make

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def discard_edited_snapshot(monkeypatch):
    monkeypatch.setattr(snapshot, "_cache_entry", None)
    yield
    cache.delete(snapshot.VERSION_CACHE_KEY)


def test_loaded_catalog_needs_no_query(django_assert_num_queries):
    snapshot.get_catalog()

    with django_assert_num_queries(0):
        assert resolve_make("kw") == "Kenworth"


def test_edit_by_another_process_is_loaded_at_next_version_check(monkeypatch):
    snapshot.get_catalog()
    Make.objects.create(name="Windrose", categories=["trucks"])
    cache.set(snapshot.VERSION_CACHE_KEY, "edited")
    monkeypatch.setattr(snapshot, "VERSION_CHECK_INTERVAL_SECONDS", 0)

    assert resolve_make("windrose") == "Windrose"


def test_admin_edit_takes_effect_at_once(admin_client, django_capture_on_commit_callbacks):
    snapshot.get_catalog()
    form = {
        "name": "Windrose",
        "categories": "trucks",
        "models-TOTAL_FORMS": 0,
        "models-INITIAL_FORMS": 0,
    }

    with django_capture_on_commit_callbacks(execute=True):
        admin_client.post(reverse("admin:catalog_make_add"), form)

    assert resolve_make("windrose") == "Windrose"
