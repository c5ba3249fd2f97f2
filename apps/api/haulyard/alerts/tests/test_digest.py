from datetime import UTC, datetime, timedelta
from functools import partial
from smtplib import SMTPException
from unittest import mock
from zoneinfo import ZoneInfo

import pytest
from django.core import mail
from django.test import Client
from django.utils import timezone

from haulyard.accounts.models import SellerBlock
from haulyard.alerts.models import MatchBatch
from haulyard.alerts.tasks import delete_expired_matches, enqueue_due_digests, send_user_digest
from haulyard.alerts.tests.factories import MatchBatchFactory, SavedSearchFactory
from haulyard.alerts.unsubscribe import build_unsubscribe_url
from haulyard.core.mail import MailError
from haulyard.core.tests.helpers import run_concurrently
from haulyard.core.throttles import WriteThrottle
from haulyard.listings.tests.factories import ListingFactory

pytestmark = pytest.mark.django_db

SYDNEY = ZoneInfo("Australia/Sydney")
MONDAY_MORNING = datetime(2027, 1, 11, 7, tzinfo=SYDNEY)
LAST_FRIDAY = MONDAY_MORNING - timedelta(days=3)


@pytest.fixture
def search(time_machine):
    time_machine.move_to(MONDAY_MORNING.astimezone(UTC))
    return SavedSearchFactory()


def create_match(search, matched_at=LAST_FRIDAY, **listing_fields):
    listing = ListingFactory(**listing_fields)
    MatchBatchFactory(saved_search=search, listing_ids=[listing.id], created_at=matched_at)
    return listing


# Daylight saving ends on 4 April 2027 in Auckland and Sydney. All of these times are on a Sunday.
@pytest.mark.parametrize(
    ("time_zone", "expected_utc_times"),
    [
        ("Pacific/Auckland", ["03-28 18:00", "04-04 19:00"]),
        ("Australia/Sydney", ["03-28 20:00", "04-04 21:00"]),
        ("Australia/Brisbane", ["03-28 21:00", "04-04 21:00"]),
        ("Australia/Perth", ["03-28 23:00", "04-04 23:00"]),
    ],
)
def test_one_digest_a_week_on_monday_at_seven_local_time(
    time_machine, time_zone, expected_utc_times
):
    start_time = datetime(2027, 3, 26, tzinfo=UTC)
    search = SavedSearchFactory(user__time_zone=time_zone)
    create_match(search, start_time)
    create_match(search, start_time + timedelta(weeks=1))

    sent_times = []
    for hour_count in range(14 * 24):
        time_machine.move_to(start_time + timedelta(hours=hour_count), tick=False)
        enqueue_due_digests()
        sent_times += [f"{timezone.now():%m-%d %H:%M}" for _ in mail.outbox]
        mail.outbox.clear()

    assert sent_times == expected_utc_times


def test_week_that_daylight_saving_lengthens_misses_no_match(search, time_machine):
    listing = create_match(search, datetime(2027, 3, 29, 7, 30, tzinfo=SYDNEY))
    time_machine.move_to(datetime(2027, 4, 5, 7, tzinfo=SYDNEY).astimezone(UTC))

    enqueue_due_digests()

    assert str(listing.id) in mail.outbox[0].body


def test_digest_lists_the_match_in_text_and_html(search):
    listing = create_match(search)

    enqueue_due_digests()

    (message,) = mail.outbox
    assert message.to == [search.user.email]
    assert message.subject == "1 new listing for your saved searches"
    for content in (message.body, message.alternatives[0].content):
        assert all(
            text in content for text in [listing.title, "$100,000", listing.get_absolute_url()]
        )


def test_digest_marks_a_foreign_currency(search):
    create_match(SavedSearchFactory(user__time_zone="Pacific/Auckland"), currency="AUD")

    enqueue_due_digests()

    assert "A$100,000" in mail.outbox[0].body


def test_digest_is_skipped_without_an_available_match_from_the_past_week(search):
    create_match(search, MONDAY_MORNING - timedelta(days=8))
    create_match(search, status="sold")
    create_match(search, seller=search.user)
    SellerBlock.objects.create(blocker=search.user, seller=create_match(search).seller)
    create_match(SavedSearchFactory(user=search.user, weekly_digest=False))

    enqueue_due_digests()

    assert mail.outbox == []


def test_markup_in_user_text_is_escaped(search):
    create_match(SavedSearchFactory(user=search.user, name="<b>Mine</b>"), variant="<b>Big</b>")

    enqueue_due_digests()

    assert "<b>" not in mail.outbox[0].alternatives[0].content


def test_digest_stays_due_after_a_mail_error(search):
    create_match(search)
    with (
        mock.patch.object(mail.EmailMessage, "send", side_effect=SMTPException),
        pytest.raises(MailError),
    ):
        enqueue_due_digests()

    enqueue_due_digests()

    assert len(mail.outbox) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_one_digest(search):
    create_match(search)

    run_concurrently([partial(send_user_digest, str(search.user_id), "2027-01-11")] * 4)

    assert len(mail.outbox) == 1


def test_one_click_unsubscribe_needs_no_sign_in_and_keeps_instant_push(search):
    create_match(search)
    enqueue_due_digests()
    headers = mail.outbox[0].extra_headers

    Client(enforce_csrf_checks=True).post(
        headers["List-Unsubscribe"].strip("<>"),
        headers["List-Unsubscribe-Post"],
        content_type="application/x-www-form-urlencoded",
    )

    search.refresh_from_db()
    assert (search.weekly_digest, search.instant_push) == (False, True)


def test_opening_the_unsubscribe_link_changes_nothing(search, client):
    response = client.get(build_unsubscribe_url(search.user))

    search.refresh_from_db()
    assert "Stop the weekly digest?" in response.text
    assert search.weekly_digest


def test_unsubscribe_link_with_another_users_id_is_not_found(search, client):
    other_user_id = SavedSearchFactory().user_id
    url = build_unsubscribe_url(search.user).replace(str(search.user_id), str(other_user_id))

    assert client.post(url).status_code == 404


def test_unsubscribe_is_rate_limited(search, client, monkeypatch):
    monkeypatch.setitem(WriteThrottle.THROTTLE_RATES, "write", "1/minute")
    url = build_unsubscribe_url(search.user)

    assert [client.post(url).status_code for _ in range(2)] == [200, 429]


def test_matches_are_deleted_after_30_days():
    MatchBatchFactory(created_at=timezone.now() - timedelta(days=31))
    recent_batch = MatchBatchFactory(created_at=timezone.now() - timedelta(days=29))

    delete_expired_matches()

    assert list(MatchBatch.objects.all()) == [recent_batch]
