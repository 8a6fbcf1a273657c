"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "airports",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("terminal_records", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_airports")),
    )
    op.create_table(
        "api_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "operator",
                "flight_feed",
                "card_gateway",
                name="apikeyrole",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_api_keys")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_api_keys_key_hash")),
    )
    op.create_table(
        "drivers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "suspended",
                name="driverstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("vehicle_make", sa.Text(), nullable=False),
        sa.Column("vehicle_model", sa.Text(), nullable=False),
        sa.Column("vehicle_plate", sa.Text(), nullable=False),
        sa.Column("vehicle_seats", sa.Integer(), nullable=False),
        sa.Column("licence_expiry", sa.Date(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("recording_enabled", sa.Boolean(), nullable=False),
        sa.Column("map_consent_shown", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drivers")),
        sa.UniqueConstraint("email", name=op.f("uq_drivers_email")),
    )
    op.create_index(op.f("ix_drivers_created_at_id"), "drivers", ["created_at", "id"], unique=False)
    op.create_table(
        "hook_turns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hook_turns")),
    )
    op.create_table(
        "incidents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("closure", "slowdown", name="incidentkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("speed_kph", sa.Integer(), nullable=True),
        sa.Column("geometry", sa.Text(), nullable=False),
        sa.Column("road_names", sa.Text(), nullable=False),
        sa.Column("length_meters", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incidents")),
    )
    op.create_index(op.f("ix_incidents_expires_at"), "incidents", ["expires_at"], unique=False)
    op.create_table(
        "outbox_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ciphertext", sa.LargeBinary(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_mail")),
    )
    op.create_index(
        op.f("ix_outbox_mail_next_attempt_at"), "outbox_mail", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "password_resets",
        sa.Column("email_digest", sa.Text(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_digest", name=op.f("pk_password_resets")),
    )
    op.create_index(
        op.f("ix_password_resets_expires_at"), "password_resets", ["expires_at"], unique=False
    )
    op.create_table(
        "payout_batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "created", "confirmed", "rejected", name="batchstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("processing_date", sa.Date(), nullable=False),
        sa.Column("payout_count", sa.Integer(), nullable=False),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.Column("encrypted_file", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payout_batches")),
    )
    op.create_index(
        op.f("ix_payout_batches_created_at_id"),
        "payout_batches",
        ["created_at", "id"],
        unique=False,
    )
    op.create_table(
        "audit_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("api_key_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["api_key_id"], ["api_keys.id"], name=op.f("fk_audit_records_api_key_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_records")),
    )
    op.create_index(
        op.f("ix_audit_records_created_at_id"), "audit_records", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_records_subject_id"), "audit_records", ["subject_id"], unique=False
    )
    op.create_table(
        "driver_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "licence",
                "registration",
                "insurance",
                name="documentkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="documentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deletion_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.id"], name=op.f("fk_driver_documents_driver_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_driver_documents")),
    )
    op.create_index(
        op.f("ix_driver_documents_deletion_due_at"),
        "driver_documents",
        ["deletion_due_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_driver_documents_uploaded_at_id"),
        "driver_documents",
        ["uploaded_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_driver_documents_current",
        "driver_documents",
        ["driver_id", "kind"],
        unique=True,
        postgresql_where=sa.text("deletion_due_at IS NULL"),
    )
    op.create_table(
        "driver_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column(
            "name",
            sa.Enum(
                "offer",
                "offer_expired",
                "flight_update",
                "order_hold",
                "order_update",
                "payout_update",
                name="eventname",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_delivery_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("emailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.id"], name=op.f("fk_driver_events_driver_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_driver_events")),
    )
    op.create_index(
        op.f("ix_driver_events_created_at"), "driver_events", ["created_at"], unique=False
    )
    op.create_index(
        "ix_driver_events_due",
        "driver_events",
        ["next_delivery_at"],
        unique=False,
        postgresql_where=sa.text("next_delivery_at IS NOT NULL"),
    )
    op.create_index(
        "ix_driver_events_listed",
        "driver_events",
        ["driver_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        "ix_driver_events_undelivered",
        "driver_events",
        ["driver_id"],
        unique=False,
        postgresql_where=sa.text("next_delivery_at IS NOT NULL"),
    )
    op.create_table(
        "driver_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("idle_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "replaced",
                "logged_out",
                "suspended",
                "password_reset",
                name="sessionendreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.id"], name=op.f("fk_driver_sessions_driver_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_driver_sessions")),
    )
    op.create_index(
        op.f("ix_driver_sessions_ended_at"), "driver_sessions", ["ended_at"], unique=False
    )
    op.create_index(
        "uq_driver_sessions_active",
        "driver_sessions",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "flights",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("airport_code", sa.Text(), nullable=False),
        sa.Column(
            "movement",
            sa.Enum("arrival", "departure", name="flightmovement", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("estimated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("landed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "disruption",
            sa.Enum(
                "scheduled",
                "delayed",
                "early",
                "landed",
                "cancelled",
                "diverted",
                name="flightstatus",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("terminal", sa.Text(), nullable=True),
        sa.Column("gate", sa.Text(), nullable=True),
        sa.Column("callsign", sa.Text(), nullable=True),
        sa.Column("remote_city", sa.Text(), nullable=True),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["airport_code"], ["airports.code"], name=op.f("fk_flights_airport_code")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flights")),
        sa.UniqueConstraint(
            "number",
            "airport_code",
            "movement",
            "local_date",
            name=op.f("uq_flights_number_airport_code_movement_local_date"),
        ),
    )
    op.create_table(
        "payout_methods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("bank", "card", name="payoutmethodkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("account_name", sa.Text(), nullable=True),
        sa.Column("bsb", sa.Text(), nullable=True),
        sa.Column("encrypted_destination", sa.LargeBinary(), nullable=False),
        sa.Column("last_four", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.id"], name=op.f("fk_payout_methods_driver_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payout_methods")),
    )
    op.create_index(
        op.f("ix_payout_methods_driver_id"), "payout_methods", ["driver_id"], unique=False
    )
    op.create_index(
        "uq_payout_methods_default",
        "payout_methods",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text("is_default"),
    )
    op.create_table(
        "card_setups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("method_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.id"], name=op.f("fk_card_setups_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["method_id"], ["payout_methods.id"], name=op.f("fk_card_setups_method_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_setups")),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_reference", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("immediate", "reservation", name="ordertype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "direction",
            sa.Enum("to_airport", "from_airport", name="direction", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "offered",
                "assigned",
                "en_route",
                "arrived",
                "on_board",
                "completed",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("airport_code", sa.Text(), nullable=False),
        sa.Column("terminal", sa.Text(), nullable=True),
        sa.Column("pickup_address", sa.Text(), nullable=False),
        sa.Column("pickup_suburb", sa.Text(), nullable=False),
        sa.Column("pickup_lat", sa.Double(), nullable=False),
        sa.Column("pickup_lng", sa.Double(), nullable=False),
        sa.Column("dropoff_address", sa.Text(), nullable=False),
        sa.Column("dropoff_suburb", sa.Text(), nullable=False),
        sa.Column("dropoff_lat", sa.Double(), nullable=False),
        sa.Column("dropoff_lng", sa.Double(), nullable=False),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("estimated_trip_minutes", sa.Integer(), nullable=False),
        sa.Column("scheduled_pickup_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_notified_pickup_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("flight_id", sa.Uuid(), nullable=True),
        sa.Column("is_international", sa.Boolean(), nullable=False),
        sa.Column("passenger_first_name", sa.Text(), nullable=False),
        sa.Column("passenger_phone", sa.Text(), nullable=False),
        sa.Column("passengers", sa.Integer(), nullable=False),
        sa.Column("bags", sa.Integer(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("relay_pin", sa.Text(), nullable=True),
        sa.Column("fare_cents", sa.Integer(), nullable=False),
        sa.Column("tolls_cents", sa.Integer(), nullable=False),
        sa.Column("airport_fee_cents", sa.Integer(), nullable=False),
        sa.Column("commission_rate_bps", sa.Integer(), nullable=False),
        sa.Column("settled_waiting_cents", sa.Integer(), nullable=False),
        sa.Column("cancellation_fee_cents", sa.Integer(), nullable=False),
        sa.Column("dispatch_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "hold_reason",
            sa.Enum(
                "flight_cancelled",
                "flight_diverted",
                name="holdreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("hold_released_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_conflict", sa.Boolean(), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "cancellation_reason",
            sa.Enum("operator", "no_show", name="cancellationreason", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("en_route_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("on_board_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["airport_code"], ["airports.code"], name=op.f("fk_orders_airport_code")
        ),
        sa.ForeignKeyConstraint(["driver_id"], ["drivers.id"], name=op.f("fk_orders_driver_id")),
        sa.ForeignKeyConstraint(["flight_id"], ["flights.id"], name=op.f("fk_orders_flight_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("booking_reference", name=op.f("uq_orders_booking_reference")),
        sa.UniqueConstraint("relay_pin", name=op.f("uq_orders_relay_pin")),
    )
    op.create_index(
        "ix_orders_active",
        "orders",
        ["driver_id", "scheduled_pickup_at"],
        unique=False,
        postgresql_where=sa.text("status IN ('assigned', 'en_route', 'arrived', 'on_board')"),
    )
    op.create_index(op.f("ix_orders_flight_id"), "orders", ["flight_id"], unique=False)
    op.create_index(
        op.f("ix_orders_scheduled_pickup_at_id"),
        "orders",
        ["scheduled_pickup_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_status_scheduled_pickup_at_id"),
        "orders",
        ["status", "scheduled_pickup_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_orders_unassigned",
        "orders",
        ["scheduled_pickup_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('open', 'offered')"),
    )
    op.create_index(
        "ix_orders_unassigned_by_airport",
        "orders",
        ["airport_code", "scheduled_pickup_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('open', 'offered')"),
    )
    op.create_index(
        "ix_orders_unassigned_immediate",
        "orders",
        ["scheduled_pickup_at"],
        unique=False,
        postgresql_where=sa.text("status IN ('open', 'offered') AND type = 'immediate'"),
    )
    op.create_index(
        "uq_orders_in_progress",
        "orders",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('en_route', 'arrived', 'on_board')"),
    )
    op.create_table(
        "payouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("method_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("fee_cents", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "processing",
                "paid",
                "failed",
                name="payoutstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("processing_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("batch_id", sa.Uuid(), nullable=True),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "fee_cents >= 0 AND amount_cents > fee_cents",
            name=op.f("ck_payouts_amount_exceeds_fee"),
        ),
        sa.ForeignKeyConstraint(
            ["batch_id"], ["payout_batches.id"], name=op.f("fk_payouts_batch_id")
        ),
        sa.ForeignKeyConstraint(["driver_id"], ["drivers.id"], name=op.f("fk_payouts_driver_id")),
        sa.ForeignKeyConstraint(
            ["method_id"], ["payout_methods.id"], name=op.f("fk_payouts_method_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payouts")),
        sa.UniqueConstraint(
            "driver_id", "idempotency_key", name=op.f("uq_payouts_driver_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_payouts_batch_id_created_at_id"),
        "payouts",
        ["batch_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_payouts_created_at_id"), "payouts", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_payouts_driver_id_created_at_id"),
        "payouts",
        ["driver_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_payouts_due",
        "payouts",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payouts_status_created_at_id"),
        "payouts",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "interrupted_trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "held",
                "cancelled",
                "reassigned",
                name="interruptionreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("interrupted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("en_route_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("on_board_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.id"], name=op.f("fk_interrupted_trips_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_interrupted_trips_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_interrupted_trips")),
    )
    op.create_index(
        op.f("ix_interrupted_trips_order_id"), "interrupted_trips", ["order_id"], unique=False
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "earning",
                "adjustment",
                "payout",
                "payout_fee",
                "payout_refund",
                name="ledgerentrykind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("commission_cents", sa.Integer(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("available_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("payout_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.id"], name=op.f("fk_ledger_entries_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_ledger_entries_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["payout_id"], ["payouts.id"], name=op.f("fk_ledger_entries_payout_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
        sa.UniqueConstraint("payout_id", "kind", name=op.f("uq_ledger_entries_payout_id_kind")),
    )
    op.create_index(
        op.f("ix_ledger_entries_driver_id_available_at"),
        "ledger_entries",
        ["driver_id", "available_at"],
        unique=False,
        postgresql_include=["amount_cents"],
    )
    op.create_index(
        op.f("ix_ledger_entries_driver_id_occurred_at_id"),
        "ledger_entries",
        ["driver_id", "occurred_at", "id"],
        unique=False,
        postgresql_include=["kind", "amount_cents"],
    )
    op.create_index(
        "uq_ledger_entries_adjustment",
        "ledger_entries",
        ["driver_id", "idempotency_key"],
        unique=True,
        postgresql_where=sa.text("idempotency_key IS NOT NULL"),
    )
    op.create_index(
        "uq_ledger_entries_earning",
        "ledger_entries",
        ["order_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'earning'"),
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column(
            "result",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "expired",
                "taken",
                name="offerresult",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pickup_distance_km", sa.Double(), nullable=False),
        sa.Column("pickup_minutes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["driver_id"], ["drivers.id"], name=op.f("fk_offers_driver_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_offers_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
    )
    op.create_index(
        op.f("ix_offers_order_id_driver_id"), "offers", ["order_id", "driver_id"], unique=False
    )
    op.create_index(
        "ix_offers_pending_expiry",
        "offers",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("result = 'pending'"),
    )
    op.create_index(
        "uq_offers_accepted",
        "offers",
        ["order_id"],
        unique=True,
        postgresql_where=sa.text("result = 'accepted' AND revoked_at IS NULL"),
    )
    op.create_index(
        "uq_offers_pending",
        "offers",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text("result = 'pending'"),
    )
    op.create_table(
        "operator_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "order_unassigned",
                "order_held",
                "reservation_conflict",
                "reservation_not_started",
                "unknown_terminal",
                "flight_schedule_mismatch",
                "late_arrival",
                "long_wait",
                "trip_needs_settlement",
                "logout_during_trip",
                "driver_details_changed",
                "suspended_driver_has_order",
                "payout_delayed",
                "payout_conflict",
                name="alertkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("deduplication_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.id"], name=op.f("fk_operator_alerts_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_operator_alerts_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operator_alerts")),
        sa.UniqueConstraint("deduplication_key", name=op.f("uq_operator_alerts_deduplication_key")),
    )
    op.create_index(
        op.f("ix_operator_alerts_created_at_id"),
        "operator_alerts",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_operator_alerts_unresolved",
        "operator_alerts",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "recordings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("uploaded", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.id"], name=op.f("fk_recordings_driver_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_recordings_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recordings")),
    )
    op.create_index(op.f("ix_recordings_created_at"), "recordings", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_recordings_order_id_started_at_id"),
        "recordings",
        ["order_id", "started_at", "id"],
        unique=False,
    )
