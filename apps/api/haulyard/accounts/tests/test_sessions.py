import logging
from datetime import timedelta

import pytest
from django.utils import timezone

from haulyard.accounts.tests.factories import UserFactory
from haulyard.accounts.tests.helpers import create_bearer_client, create_tokens
from haulyard.core.tests.helpers import CommittingClient, run_concurrently

pytestmark = pytest.mark.django_db


def post_refresh(refresh_token):
    return CommittingClient().post("/api/v1/auth/refresh", {"refresh_token": refresh_token})


def post_sign_out(refresh_token):
    return CommittingClient().post("/api/v1/auth/sign-out", {"refresh_token": refresh_token})


def get_profile_status(access_token):
    return create_bearer_client(access_token).get("/api/v1/me").status_code


def test_request_without_token_is_401(guest_client):
    assert guest_client.get("/api/v1/me").status_code == 401


def test_access_token_expires_after_15_minutes(time_machine):
    tokens = create_tokens(UserFactory())

    time_machine.move_to(timezone.now() + timedelta(minutes=15, seconds=1))

    assert get_profile_status(tokens.access_token) == 401


def test_refresh_token_is_not_an_access_token():
    assert get_profile_status(create_tokens(UserFactory()).refresh_token) == 401


def test_access_token_is_not_a_refresh_token():
    assert post_refresh(create_tokens(UserFactory()).access_token).status_code == 401


def test_refresh_ignores_expired_authorization_header(time_machine):
    tokens = create_tokens(UserFactory())
    time_machine.move_to(timezone.now() + timedelta(hours=1))

    response = create_bearer_client(tokens.access_token).post(
        "/api/v1/auth/refresh", {"refresh_token": tokens.refresh_token}
    )

    assert get_profile_status(response.json()["access_token"]) == 200


def test_refresh_rejects_token_unused_for_90_days(time_machine):
    tokens = create_tokens(UserFactory())

    time_machine.move_to(timezone.now() + timedelta(days=90, seconds=1))

    assert post_refresh(tokens.refresh_token).status_code == 401


def test_refresh_succeeds_again_after_lost_responses():
    tokens = create_tokens(UserFactory())
    post_refresh(tokens.refresh_token)
    post_refresh(tokens.refresh_token)

    retried_tokens = post_refresh(tokens.refresh_token).json()

    assert post_refresh(retried_tokens["refresh_token"]).status_code == 200


def test_reuse_after_successor_was_used_ends_the_session():
    first_token = create_tokens(UserFactory()).refresh_token
    second_token = post_refresh(first_token).json()["refresh_token"]
    latest_tokens = post_refresh(second_token).json()

    assert post_refresh(first_token).status_code == 401

    assert post_refresh(latest_tokens["refresh_token"]).status_code == 401
    assert get_profile_status(latest_tokens["access_token"]) == 401


@pytest.mark.django_db(transaction=True)
def test_concurrent_refreshes_all_return_a_usable_token():
    tokens = create_tokens(UserFactory())

    responses = run_concurrently([lambda: post_refresh(tokens.refresh_token)] * 5)

    next_responses = [post_refresh(response.json()["refresh_token"]) for response in responses]
    assert [response.status_code for response in next_responses] == [200] * 5


def test_sign_out_ends_only_its_own_session():
    user = UserFactory()
    phone_tokens, tablet_tokens = create_tokens(user), create_tokens(user)

    post_sign_out(phone_tokens.refresh_token)

    assert get_profile_status(phone_tokens.access_token) == 401
    assert get_profile_status(tablet_tokens.access_token) == 200


def test_sign_out_accepts_a_token_that_is_no_longer_valid():
    assert post_sign_out("expired").status_code == 204


def test_suspended_user_tokens_are_401():
    tokens = create_tokens(UserFactory(is_active=False))

    assert get_profile_status(tokens.access_token) == 401
    assert post_refresh(tokens.refresh_token).status_code == 401


def test_token_in_query_string_is_ignored(guest_client):
    access_token = create_tokens(UserFactory()).access_token

    assert guest_client.get("/api/v1/me", {"access_token": access_token}).status_code == 401


def test_tokens_never_reach_the_log(caplog):
    caplog.set_level(logging.DEBUG)
    tokens = create_tokens(UserFactory())

    get_profile_status(tokens.access_token)
    post_refresh(tokens.refresh_token)
    post_sign_out(tokens.refresh_token)
    get_profile_status(tokens.access_token)
    post_refresh(tokens.refresh_token)

    assert "/api/v1/auth/refresh" in caplog.text
    assert tokens.access_token not in caplog.text
    assert tokens.refresh_token not in caplog.text
