from fastapi import APIRouter
from sqlalchemy import select

from landside.context import Context

public_router = APIRouter(prefix="/health", tags=["health"])


@public_router.get("/live")
async def check_liveness() -> dict[str, str]:
    """Succeed while the process can serve, whatever the state of other services."""
    return {"status": "ok"}


@public_router.get("/ready")
def check_readiness(context: Context) -> dict[str, str]:
    """Succeed while PostgreSQL and Redis answer. Most requests need no other service."""
    with context.begin_transaction() as session:
        session.execute(select(1))
    context.redis.ping()
    return {"status": "ok"}
