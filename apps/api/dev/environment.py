import os
from pathlib import Path

import environ

DEV_DIRECTORY = Path(__file__).parent


def load_dev_environment() -> None:
    if "API_PORT" in os.environ:
        os.environ.setdefault("PUBLIC_URL", f"http://localhost:{os.environ['API_PORT']}")
    environ.Env.read_env(DEV_DIRECTORY / "dev.env")
