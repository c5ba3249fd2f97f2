import uuid

from dev.push import read_pushes
from haulyard.accounts.tests.helpers import create_bearer_client, create_tokens


class Device:
    """A phone that is signed in as user and has registered its push token."""

    def __init__(self, user, token=None):
        self.token = token or uuid.uuid4().hex
        self.session_tokens = create_tokens(user)
        self.client = create_bearer_client(self.session_tokens.access_token)
        self.register_token(self.token)

    def register_token(self, token):
        response = self.client.put("/api/v1/me/push-token", {"token": token, "platform": "ios"})
        assert response.status_code == 204

    def sign_out(self):
        body = {"refresh_token": self.session_tokens.refresh_token}
        assert self.client.post("/api/v1/auth/sign-out", body).status_code == 204

    def get_pushes(self):
        return read_pushes(self.token)
