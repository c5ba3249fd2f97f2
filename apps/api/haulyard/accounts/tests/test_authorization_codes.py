from datetime import timedelta

import pytest
from django.utils import timezone

from haulyard.accounts.authorization_codes import (
    calculate_code_challenge,
    create_authorization_code,
)
from haulyard.accounts.models import AuthorizationCode, DeviceSession
from haulyard.accounts.tests.factories import UserFactory
from haulyard.accounts.tests.helpers import CODE_CHALLENGE, CODE_VERIFIER, create_bearer_client
from haulyard.core.tests.helpers import CommittingClient, run_concurrently

pytestmark = pytest.mark.django_db


def create_code(user=None):
    return create_authorization_code(user=user or UserFactory(), code_challenge=CODE_CHALLENGE)


def exchange_code(code, code_verifier=CODE_VERIFIER):
    body = {"code": code, "code_verifier": code_verifier}
    return CommittingClient().post("/api/v1/auth/exchange", body)


def test_code_challenge_matches_rfc_7636_example():
    assert calculate_code_challenge(CODE_VERIFIER) == CODE_CHALLENGE


def test_exchange_issues_tokens_for_the_user():
    user = UserFactory()

    tokens = exchange_code(create_code(user)).json()

    profile = create_bearer_client(tokens["access_token"]).get("/api/v1/me").json()
    assert profile["id"] == tokens["user_id"] == str(user.id)


def test_code_is_stored_hashed():
    code = create_code()

    assert code not in str(AuthorizationCode.objects.values().get())


def test_exchange_rejects_reused_code():
    code = create_code()
    exchange_code(code)

    assert exchange_code(code).status_code == 400


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(59, 200), (60, 400)])
def test_code_lasts_60_seconds(time_machine, age_seconds, expected_status):
    time_machine.move_to(timezone.now(), tick=False)
    code = create_code()

    time_machine.shift(timedelta(seconds=age_seconds))

    assert exchange_code(code).status_code == expected_status


def test_exchange_rejects_wrong_verifier():
    response = exchange_code(create_code(), "x" * 43)

    assert response.status_code == 400
    assert response.json()["errors"][0]["code"] == "invalid_code"


def test_wrong_verifier_consumes_the_code():
    code = create_code()
    exchange_code(code, "x" * 43)

    assert exchange_code(code).status_code == 400


def test_exchange_rejects_suspended_user():
    assert exchange_code(create_code(UserFactory(is_active=False))).status_code == 400


@pytest.mark.django_db(transaction=True)
def test_concurrent_exchanges_start_one_session():
    code = create_code()

    responses = run_concurrently([lambda: exchange_code(code)] * 5)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]
    assert DeviceSession.objects.count() == 1
