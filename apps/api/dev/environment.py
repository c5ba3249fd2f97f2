import os
from pathlib import Path

import environ

DEV_DIRECTORY = Path(__file__).parent


def load_dev_environment() -> None:
    """Set each variable of dev.env that is unset. PUBLIC_URL follows a custom API_PORT."""
    if "API_PORT" in os.environ:
        os.environ.setdefault("PUBLIC_URL", f"http://localhost:{os.environ['API_PORT']}")
    environ.Env.read_env(DEV_DIRECTORY / "dev.env")
