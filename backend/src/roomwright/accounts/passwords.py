import unicodedata

from passlib.context import CryptContext

# Plain bcrypt reads only the first 72 bytes of a password.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def normalize_password(password: str) -> str:
    """Give the same code points for an accented letter on every keyboard."""
    return unicodedata.normalize("NFKC", password)


def hash_password(password: str) -> str:
    return password_context.hash(normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether `password` matches. A `password_hash` of None takes as long, and fails."""
    return password_context.verify(normalize_password(password), password_hash)
