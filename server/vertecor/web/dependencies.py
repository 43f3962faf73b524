from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from vertecor.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


ResourcesDep = Annotated[Resources, Depends(get_resources)]
ClientAddress = Annotated[str, Depends(get_client_address)]
