from haulyard.accounts.sessions import start_session
from haulyard.accounts.tokens import sign_token_pair
from haulyard.core.tests.helpers import CommittingClient

# The example pair from RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


def create_tokens(user):
    return sign_token_pair(start_session(user=user))


def create_bearer_client(access_token):
    return CommittingClient(headers={"Authorization": f"Bearer {access_token}"})


def create_authenticated_client(user):
    """Return a client that sends the real access token of a new device session."""
    return create_bearer_client(create_tokens(user).access_token)
