from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from vertecor.auth.tokens import Principal, authenticate_token, create_unauthorized_error
from vertecor.clinics.models import Role
from vertecor.errors import ApiError, ErrorCode
from vertecor.web.dependencies import ResourcesDep

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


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
