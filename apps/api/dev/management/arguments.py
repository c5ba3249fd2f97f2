from argparse import ArgumentTypeError
from pathlib import Path


def parse_directory(text: str) -> Path:
    """An argparse type, so that a wrong path stops a command before it changes anything."""
    path = Path(text).resolve()
    if not path.is_dir():
        raise ArgumentTypeError(f"{path} is not a directory")
    return path
