from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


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
