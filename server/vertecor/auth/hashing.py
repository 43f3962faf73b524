import hashlib
import unicodedata

import bcrypt

MAX_PASSWORD_BYTES = 72


def encode_password(password: str) -> bytes:
    """Normalize first: keyboards differ in how they encode an accented letter."""
    return unicodedata.normalize("NFC", password).encode()


def hash_password(password: str, rounds: int) -> str:
    return bcrypt.hashpw(encode_password(password), bcrypt.gensalt(rounds)).decode()


def verify_password(password: str, password_hash: str | None, rounds: int) -> bool:
    """`password_hash` is None for an unknown email, which takes as long as a wrong password."""
    if len(encode_password(password)) > MAX_PASSWORD_BYTES:
        return False
    if password_hash is None:
        hash_password(password, rounds)
        return False
    return bcrypt.checkpw(encode_password(password), password_hash.encode())


def hash_secret(secret: str) -> bytes:
    """Hash a random token or code for storage."""
    return hashlib.sha256(secret.encode()).digest()
