from collections.abc import Callable, Coroutine
from typing import Annotated

from fastapi import Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from starlette.concurrency import run_in_threadpool

from vertecor.auth.tokens import Principal, authenticate_token, create_unauthorized_error
from vertecor.clinics.models import Role
from vertecor.errors import ApiError, ErrorCode
from vertecor.web.dependencies import ResourcesDep, get_resources

bearer_scheme = HTTPBearer(auto_error=False)

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


def require_member(credentials: BearerCredentials, resources: ResourcesDep) -> Principal:
    if credentials is None:
        raise create_unauthorized_error()
    return authenticate_token(resources, credentials.credentials)


CurrentMember = Annotated[Principal, Depends(require_member)]


async def require_admin(member: CurrentMember) -> Principal:
    if member.role is not Role.ADMIN:
        raise ApiError(ErrorCode.ADMIN_REQUIRED)
    return member


CurrentAdmin = Annotated[Principal, Depends(require_admin)]


class LargeBodyRoute(APIRoute):
    """Checks the token before a large body is read; FastAPI runs dependencies only after it.

    `CurrentMember` checks again, so a token revoked during a slow upload is refused too.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[None, None, Response]]:
        handle_request = super().get_route_handler()
        if self.max_body_size is None:
            return handle_request

        async def authenticate_and_handle(request: Request) -> Response:
            credentials = await bearer_scheme(request)
            await run_in_threadpool(require_member, credentials, await get_resources(request))
            return await handle_request(request)

        return authenticate_and_handle
