from sqlalchemy import select

from landside.earnings.models import LedgerEntry


def list_ledger_entries(context):
    with context.begin_transaction() as session:
        return session.scalars(select(LedgerEntry).order_by(LedgerEntry.occurred_at)).all()


def list_ledger_amounts(context):
    return [entry.amount_cents for entry in list_ledger_entries(context)]
