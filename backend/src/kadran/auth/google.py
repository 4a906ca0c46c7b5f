from kadran.auth.identity_tokens import Claims, IdentityVerifier, KeyGetter

GOOGLE_ISSUER = "https://accounts.google.com"


def is_google_mailbox(claims: Claims) -> bool:
    """For any other address, `email_verified` only means that it was verified once, by any past owner."""
    return "hd" in claims or claims.get("email", "").lower().endswith(("@gmail.com", "@googlemail.com"))


def create_google_verifier(client_ids: list[str], get_key: KeyGetter) -> IdentityVerifier:
    return IdentityVerifier(
        provider="google",
        issuers=[GOOGLE_ISSUER, "accounts.google.com"],
        audiences=client_ids,
        get_key=get_key,
        is_authoritative_for_email=is_google_mailbox,
    )
