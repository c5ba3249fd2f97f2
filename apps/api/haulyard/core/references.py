from django.utils.crypto import get_random_string

# No vowels, so that no word appears, and none of the characters that resemble one another.
REFERENCE_ALPHABET = "34679CDFGHJKMNPRTVWXY"


def generate_reference(prefix: str) -> str:
    """Return a code that people read aloud or type, such as "HF7K3M9XC4T6".

    A two-letter prefix gives 12 characters, which is the limit of an NZ bank reference field.
    """
    return prefix + get_random_string(10, REFERENCE_ALPHABET)
