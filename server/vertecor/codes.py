"""Codes that people read and type: clinic IDs, invite codes and password reset codes."""

import secrets

# Omits the look-alike characters 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V.
CODE_ALPHABET = "34679ACDEFGHJKMNPQRTWXY"
CODE_LENGTH = 8


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(text: str) -> str:
    """Return `text` in upper case, without whitespace or hyphens."""
    return "".join(text.replace("-", "").split()).upper()
