"""Downloads a URL that a dealer's file supplied, which may point anywhere."""

import time
from urllib.parse import urljoin

import requests
import urllib3
from django.conf import settings
from requests_hardened import Config, Manager
from requests_hardened.ip_filter import InvalidIPAddress

from haulyard.media.limits import BYTES_PER_MEGABYTE, MAX_IMAGE_BYTES

MAX_DOWNLOAD_SECONDS = 30
MAX_REDIRECT_COUNT = 5
CONNECT_TIMEOUT_SECONDS = 5
READ_TIMEOUT_SECONDS = 10
CHUNK_BYTES = 64 * 1024


class DownloadError(Exception):
    """The message is shown to the dealer."""

    def __init__(self, message: str, *, is_temporary: bool = False) -> None:
        super().__init__(message)
        self.is_temporary = is_temporary


def download_photo(url: str) -> bytes:
    deadline = time.monotonic() + MAX_DOWNLOAD_SECONDS
    try:
        for _ in range(MAX_REDIRECT_COUNT + 1):
            with _open_session() as session, _send_request(session, url) as response:
                if not response.is_redirect:
                    return _read_body(response, deadline)
                url = urljoin(url, response.headers["Location"])
    except InvalidIPAddress as error:
        raise DownloadError("This link isn’t on the public internet.") from error
    # requests' errors for a malformed URL or an unsupported scheme are also ValueErrors.
    except ValueError as error:
        raise DownloadError("This isn’t a valid web link.") from error
    except (requests.RequestException, urllib3.exceptions.HTTPError) as error:
        raise DownloadError("The website didn’t respond.", is_temporary=True) from error
    raise DownloadError("This link redirects too many times.")


def _open_session() -> requests.Session:
    config = Config(
        ip_filter_enable=True,
        ip_filter_allow_loopback_ips=settings.STOCK_IMPORT_ALLOWS_LOOPBACK_PHOTOS,
        never_redirect=True,
        default_timeout=None,
        user_agent_override="Haulyard stock import",
    )
    session: requests.Session = Manager(config).get_session()
    session.trust_env = False
    return session


def _send_request(session: requests.Session, url: str) -> requests.Response:
    """Send through the session's address-filtering adapter.

    `Session.send` would read a redirect's whole body even with redirects switched off.
    """
    request = session.prepare_request(requests.Request("GET", url))
    return session.get_adapter(url).send(
        request, stream=True, timeout=(CONNECT_TIMEOUT_SECONDS, READ_TIMEOUT_SECONDS)
    )


def _read_body(response: requests.Response, deadline: float) -> bytes:
    if response.status_code != requests.codes.ok:
        raise DownloadError(
            f"The website answered with error {response.status_code}.",
            is_temporary=response.status_code >= 500 or response.status_code == 429,
        )
    content = bytearray()
    # read1 returns after one socket read, so a server that drips bytes still meets the deadline.
    while chunk := response.raw.read1(CHUNK_BYTES, decode_content=True):
        content += chunk
        if len(content) > MAX_IMAGE_BYTES:
            raise DownloadError(f"This photo is over {MAX_IMAGE_BYTES // BYTES_PER_MEGABYTE} MB.")
        if time.monotonic() > deadline:
            raise DownloadError("The website was too slow.", is_temporary=True)
    return bytes(content)
