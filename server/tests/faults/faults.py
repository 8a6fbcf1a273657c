"""Each fault is a context manager that undoes it on exit, as a process supervisor would."""

import signal
from contextlib import ExitStack, contextmanager

DROP_PROBABILITY = 0.1


@contextmanager
def stop_services(*services):
    with ExitStack() as stack:
        for service in services:
            service.stop()
            stack.callback(service.start)
        yield


@contextmanager
def restart_replicas_in_turn(cluster):
    for replica in cluster.replicas:
        replica.stop(signal.SIGTERM)
        replica.start()
    yield


@contextmanager
def drop_connections(cluster):
    cluster.load_balancer.drop_probability = DROP_PROBABILITY
    try:
        yield
    finally:
        cluster.load_balancer.drop_probability = 0
    assert cluster.load_balancer.drop_count > 0


FAULTS = {
    "kill_replica": lambda cluster: stop_services(cluster.replicas[0]),
    "kill_worker_and_beat": lambda cluster: stop_services(cluster.worker, cluster.beat),
    "restart_redis_empty": lambda cluster: stop_services(cluster.redis),
    "crash_postgres": lambda cluster: stop_services(cluster.postgres),
    "stop_valhalla": lambda cluster: stop_services(cluster.valhalla),
    "stop_smtp": lambda cluster: stop_services(cluster.smtp),
    "stop_s3": lambda cluster: stop_services(cluster.s3),
    "stop_card_gateway": lambda cluster: stop_services(cluster.card_gateway),
    "drop_connections": drop_connections,
    "restart_replicas_in_turn": restart_replicas_in_turn,
}
