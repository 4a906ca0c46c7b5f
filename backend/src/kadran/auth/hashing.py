import hmac

from kadran.settings import Settings


def compute_keyed_hash(settings: Settings, *parts: str) -> str:
    """Hash `parts` under SESSION_SECRET, so that a database dump does not allow guessing them offline."""
    key = settings.session_secret.get_secret_value().encode()
    return hmac.new(key, "\n".join(parts).encode(), "sha256").hexdigest()
