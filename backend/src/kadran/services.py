"""The external services that an entry point hands to the application."""

from dataclasses import dataclass

from kadran.auth.apple import AppleTokenApi, AppleTokenClient, create_apple_verifier
from kadran.auth.google import create_google_verifier
from kadran.auth.identity_tokens import IdentityVerifier, create_jwks_key_getter
from kadran.auth.mail import Mailer, SmtpMailer
from kadran.push.gateway import PushGateway
from kadran.settings import ServiceSettings


@dataclass
class Services:
    """`None` turns a service off."""

    mailer: Mailer
    apple_verifier: IdentityVerifier | None = None
    apple_token_api: AppleTokenApi | None = None
    google_verifier: IdentityVerifier | None = None
    push_gateway: PushGateway | None = None


def create_services(settings: ServiceSettings) -> Services:
    services = Services(mailer=SmtpMailer(settings.smtp))
    if apple := settings.apple:
        get_key = create_jwks_key_getter(f"{str(apple.base_url).rstrip('/')}/auth/keys")
        services.apple_verifier = create_apple_verifier(apple.client_id, get_key)
        services.apple_token_api = AppleTokenClient(apple)
    if google := settings.google:
        get_key = create_jwks_key_getter(str(google.jwks_url))
        services.google_verifier = create_google_verifier(google.client_ids, get_key)
    return services
