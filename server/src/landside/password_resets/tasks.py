from sqlalchemy import delete

from landside.clock import get_current_time
from landside.context import AppContext
from landside.password_resets.models import PasswordReset
from landside.periodic import PeriodicTask


def delete_expired_resets(context: AppContext) -> None:
    with context.begin_transaction() as session:
        session.execute(delete(PasswordReset).where(PasswordReset.expires_at <= get_current_time()))


PERIODIC_TASKS = [PeriodicTask(delete_expired_resets, interval_seconds=600)]
