import hmac

from teamwright.config import Settings


def compute_digest(settings: Settings, value: str) -> str:
    """Return a keyed hash, which cannot be reversed by enumeration without the signing secret."""
    secret = settings.signing_secret.get_secret_value().encode()
    return hmac.new(secret, value.encode(), "sha256").hexdigest()
