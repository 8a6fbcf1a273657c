"""A production deployment on loopback: the `landside` commands and every service they use."""

from pathlib import Path
from tempfile import TemporaryDirectory

from dev import card_gateway
from dev.databases import prepare_database
from landside.adapters import Adapters
from landside.context import create_context
from landside.production import ProductionSettings
from landside.storage.s3 import S3FileStorage
from tests.faults.processes import (
    LANDSIDE_COMMAND,
    PostgresProcess,
    Process,
    RedisProcess,
    ReplicaProcess,
    ValhallaProcess,
)
from tests.faults.servers import CardGatewayServer, LoadBalancer, S3Server
from tests.faults.settings import build_environment, build_setting_values
from tests.support.smtp_server import SmtpServer


class Cluster:
    def __init__(self, log_directory, exit_stack):
        """Start everything, and register its shutdown with `exit_stack`."""
        self.exit_stack = exit_stack
        # Outside `log_directory`, which only its owner can enter.
        data_directory = Path(exit_stack.enter_context(TemporaryDirectory()))
        self.postgres = self.start_service(PostgresProcess(log_directory, data_directory))
        self.redis = self.start_service(RedisProcess(log_directory))
        self.valhalla = self.start_service(ValhallaProcess(log_directory))
        self.smtp = self.start_service(SmtpServer())
        self.s3 = self.start_service(S3Server())
        self.card_gateway = self.start_service(CardGatewayServer())

        setting_values = build_setting_values(
            database_url=self.postgres.url,
            redis_url=self.redis.url,
            routing_url=self.valhalla.url,
            traffic_extract_path=self.valhalla.traffic_extract_path,
            smtp_port=self.smtp.port,
            s3_endpoint_url=self.s3.url,
            card_gateway_url=self.card_gateway.url,
            card_gateway_api_key=card_gateway.API_KEY,
            card_gateway_timeout_seconds=2,
        )
        settings = ProductionSettings(**setting_values)
        prepare_database(settings.database_url)
        self.storage = S3FileStorage(settings)
        self.storage.client.create_bucket(Bucket=settings.s3_bucket)
        exit_stack.callback(self.storage.client.close)
        # The tests use this context only to create drivers and API keys.
        self.context = create_context(settings, Adapters(None, self.storage, None))
        exit_stack.callback(self.context.close)

        environment = build_environment(setting_values)
        self.replicas = [
            ReplicaProcess(log_directory / f"api-{number}.log", environment) for number in (1, 2)
        ]
        self.worker, self.traffic_worker, self.beat = (
            Process(
                log_directory / f"{name}.log", [*LANDSIDE_COMMAND, name], environment=environment
            )
            for name in ("worker", "traffic-worker", "beat")
        )
        self.landside_processes = [*self.replicas, self.worker, self.traffic_worker, self.beat]
        for process in self.landside_processes:
            exit_stack.callback(process.stop)
            process.spawn()
        for process in self.landside_processes:
            process.wait_until_ready()
        ports = [replica.port for replica in self.replicas]
        self.load_balancer = self.start_service(LoadBalancer(ports))

    def start_service(self, service):
        self.exit_stack.callback(service.stop)
        service.start()
        return service
