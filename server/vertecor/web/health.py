from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from vertecor.engine.results import CamelModel
from vertecor.web.dependencies import ResourcesDep

router = APIRouter(tags=["health"])


class Health(CamelModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(resources: ResourcesDep) -> Health:
    """Answers 503 while the database is unreachable."""
    with resources.database.begin() as session:
        session.execute(select(1))
    return Health(status="ok")
