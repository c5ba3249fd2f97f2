from uuid import uuid4

from dev.finance_partner import get_inbox_directory
from haulyard.finance.partner import calculate_signature

BODY = b'{"reference": "HF7K3M9XC4T6"}'


def post_application(client, *, idempotency_key, signature):
    return client.post(
        "/dev/finance-partner",
        BODY,
        content_type="application/json",
        headers={
            "Idempotency-Key": str(idempotency_key),
            "Haulyard-Timestamp": "1800000000",
            "Haulyard-Signature": signature,
        },
    )


def test_receiver_stores_repeated_application_once(client):
    idempotency_key = uuid4()
    signature = calculate_signature(timestamp="1800000000", body=BODY)

    post_application(client, idempotency_key=idempotency_key, signature=signature)
    response = post_application(client, idempotency_key=idempotency_key, signature=signature)

    assert response.status_code == 200
    assert [path.read_bytes() for path in get_inbox_directory().iterdir()] == [BODY]


def test_receiver_refuses_wrong_signature(client):
    response = post_application(client, idempotency_key=uuid4(), signature="0" * 64)

    assert response.status_code == 401
