import os
import secrets
import subprocess
import sys

from haulyard.settings.environment import BASE_DIR

# dev/dev.env has already put a value for every other required variable in the environment.
PRODUCTION_VARIABLES = {
    "DJANGO_SETTINGS_MODULE": "haulyard.settings",
    "PUBLIC_URL": "https://haulyard.example",
    "MEDIA_URL": "https://media.haulyard.example/",
    "SECRET_KEY": secrets.token_urlsafe(50),
}


def run_deployment_check(environment):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(command, cwd=BASE_DIR, env=environment, capture_output=True, text=True)


def test_production_settings_pass_deployment_check():
    result = run_deployment_check(os.environ | PRODUCTION_VARIABLES)

    assert result.returncode == 0, result.stderr


def test_server_refuses_to_start_without_secret_key():
    environment = os.environ | PRODUCTION_VARIABLES
    del environment["SECRET_KEY"]

    assert "Set the SECRET_KEY environment variable" in run_deployment_check(environment).stderr
