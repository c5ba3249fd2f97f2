from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from django.test import TestCase
from rest_framework.test import APIClient


class CommittingClient(APIClient):
    """Runs a request's on-commit callbacks, which the test's own transaction would hold back."""

    def request(self, **kwargs):
        with TestCase.captureOnCommitCallbacks(execute=connection.in_atomic_block):
            return super().request(**kwargs)


def get_errors(response):
    """Return an error response's details by field name; None holds those without a field."""
    return {error["attr"]: error["detail"] for error in response.json()["errors"]}


def get_result_ids(response):
    return [result["id"] for result in response.json()["results"]]


def run_concurrently(functions):
    """Call each function at once on its own connection. Needs django_db(transaction=True)."""
    barrier = Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))
