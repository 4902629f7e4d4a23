from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from dawakosh.core.dependencies import Transaction
from dawakosh.core.schemas import OutputModel

router = APIRouter(tags=["Public"])


class HealthOutput(OutputModel):
    status: Literal["ok"]


@router.get("/health", summary="Check that the API reaches its database")
async def check_health(session: Transaction) -> HealthOutput:
    await session.execute(select(1))
    return HealthOutput(status="ok")
