from django.db.models import Aggregate, FloatField


class Percentile(Aggregate):
    """PostgreSQL's interpolating percentile; `fraction` is between 0 and 1."""

    function = "PERCENTILE_CONT"
    template = "%(function)s(%(fraction)s) WITHIN GROUP (ORDER BY %(expressions)s)"
    output_field = FloatField()

    def __init__(self, expression: str, fraction: float) -> None:
        super().__init__(expression, fraction=float(fraction))
