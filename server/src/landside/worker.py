import structlog
from celery import Celery
from sqlalchemy import func, select

from landside.context import AppContext
from landside.dispatch import tasks as dispatch
from landside.documents import tasks as documents
from landside.error_handlers import OUTAGE_ERRORS
from landside.events import emails as event_emails
from landside.events import tasks as events
from landside.locations import tasks as locations
from landside.mail import tasks as mail
from landside.orders import tasks as orders
from landside.password_resets import tasks as password_resets
from landside.payouts import card_settlement
from landside.periodic import DEFAULT_QUEUE, PeriodicTask
from landside.recordings import tasks as recordings
from landside.reservations import tasks as reservations
from landside.routing import tasks as routing

BROKER_TIMEOUT_SECONDS = 10

PERIODIC_TASKS: list[PeriodicTask] = [
    *card_settlement.PERIODIC_TASKS,
    *dispatch.PERIODIC_TASKS,
    *documents.PERIODIC_TASKS,
    *event_emails.PERIODIC_TASKS,
    *events.PERIODIC_TASKS,
    *locations.PERIODIC_TASKS,
    *mail.PERIODIC_TASKS,
    *orders.PERIODIC_TASKS,
    *password_resets.PERIODIC_TASKS,
    *recordings.PERIODIC_TASKS,
    *reservations.PERIODIC_TASKS,
    *routing.PERIODIC_TASKS,
]

logger = structlog.get_logger()


def run_exclusively(task: PeriodicTask, context: AppContext) -> None:
    """Skip this run if any worker is running the task, so that a slow task takes one thread."""
    with context.engine.begin() as connection:
        if connection.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(task.name)))):
            task.function(context)


def register_task(worker: Celery, task: PeriodicTask, context: AppContext) -> None:
    @worker.task(name=task.name, shared=False)
    def run_task() -> None:
        try:
            run_exclusively(task, context)
        except OUTAGE_ERRORS as error:
            logger.warning("service_unavailable", task=task.name, error=repr(error))

    # A run that waits longer than its interval has been superseded by the next one.
    worker.add_periodic_task(
        task.interval_seconds, run_task.s(), queue=task.queue, expires=task.interval_seconds + 1
    )


def create_worker(context: AppContext) -> Celery:
    worker = Celery("landside", broker=context.settings.redis_url, set_as_current=False)
    worker.conf.update(
        task_default_queue=DEFAULT_QUEUE,
        task_ignore_result=True,
        worker_pool="threads",
        worker_concurrency=context.settings.database_pool_size,
        worker_hijack_root_logger=False,
        worker_enable_remote_control=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # Without a timeout, a broker that vanishes without closing its connections blocks for ever.
        broker_transport_options={"socket_timeout": BROKER_TIMEOUT_SECONDS},
        beat_scheduler="celery.beat:Scheduler",
    )
    for task in PERIODIC_TASKS:
        register_task(worker, task, context)
    return worker
