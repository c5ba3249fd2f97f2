from haulyard.stock_imports.limits import MAX_ROW_COUNT


class UnreadableFileError(Exception):
    """The whole file is refused. `message` is shown to the dealer."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class TooManyRowsError(UnreadableFileError):
    def __init__(self) -> None:
        super().__init__(
            "too_many_rows",
            f"This file has more than {MAX_ROW_COUNT:,} rows. Split it and import each part.",
        )
