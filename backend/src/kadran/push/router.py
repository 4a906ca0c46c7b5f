from fastapi import APIRouter

from kadran.auth.sessions import CurrentUser, InvalidSessionError
from kadran.dependencies import AppServices
from kadran.errors import describe_errors
from kadran.push.gateway import PushDevice

router = APIRouter(prefix="/push", tags=["push"], responses=describe_errors(InvalidSessionError))


@router.put("/device", status_code=204)
async def register_push_device(device: PushDevice, user: CurrentUser, services: AppServices) -> None:
    """Register this session's device for change signals. Stores nothing on a server without a gateway."""
    if services.push_gateway:
        await services.push_gateway.register_device(user.id, user.session_id, device)
