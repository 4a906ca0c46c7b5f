from fastapi import APIRouter

from kadran.auth.accounts import delete_user
from kadran.auth.schemas import AccountResponse
from kadran.auth.sessions import CurrentUser, InvalidSessionError
from kadran.database import DatabaseSession
from kadran.dependencies import AppServices
from kadran.errors import describe_errors
from kadran.sync.notifications import publish_change

router = APIRouter(prefix="/account", tags=["account"], responses=describe_errors(InvalidSessionError))


@router.get("")
async def get_account(user: CurrentUser) -> AccountResponse:
    return AccountResponse(user_id=user.id, email=user.email)


@router.delete("", status_code=204)
async def delete_account(user: CurrentUser, session: DatabaseSession, services: AppServices) -> None:
    """Erase the user with all records and sessions, and revoke the Apple authorization."""
    refresh_tokens = await delete_user(session, user.id)
    await publish_change(session, user.id)
    await session.commit()
    if services.apple_token_api:
        for refresh_token in refresh_tokens:
            await services.apple_token_api.revoke_token(refresh_token)
