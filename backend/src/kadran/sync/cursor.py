"""A cursor is `<epoch>.<revision>`. Clients treat it as opaque."""

import re

from kadran.auth.sessions import AuthenticatedUser
from kadran.errors import ApiError


class InvalidCursorError(ApiError):
    status_code = 409
    code = "invalid_cursor"


def format_cursor(user: AuthenticatedUser, revision: int) -> str:
    return f"{user.sync_epoch.hex}.{revision}"


def parse_cursor(user: AuthenticatedUser, cursor: str) -> int:
    """Return the revision in `cursor`; 0 for an empty one."""
    if not cursor:
        return 0
    match = re.fullmatch(r"([0-9a-f]{32})\.([0-9]{1,18})", cursor)
    if match is None or match[1] != user.sync_epoch.hex or int(match[2]) > user.revision:
        raise InvalidCursorError("since is not a cursor of the current epoch; pull and push all records.")
    return int(match[2])
