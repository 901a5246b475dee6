"""Appends to and reads the credit ledger. A writer must hold the account lock."""

from uuid import UUID

from sqlmodel import Session, col, func, select

from roomwright.billing.models import CreditLedgerEntry
from roomwright.billing.schemas import (
    CreditBalance,
    CreditHistoryEntry,
    CreditHistoryPage,
    CreditReason,
    CreditType,
)


def append_entry(
    session: Session,
    user_id: UUID,
    delta: int,
    reason: CreditReason,
    *,
    credit_period_id: UUID | None = None,
    purchase_id: UUID | None = None,
    job_id: UUID | None = None,
) -> None:
    """Append monthly credits if `credit_period_id` is given, otherwise pack credits."""
    if delta == 0:
        return
    session.add(
        CreditLedgerEntry(
            user_id=user_id,
            delta=delta,
            reason=reason,
            credit_type=CreditType.PACK if credit_period_id is None else CreditType.MONTHLY,
            credit_period_id=credit_period_id,
            purchase_id=purchase_id,
            job_id=job_id,
        )
    )


def sum_credits_by_period(
    session: Session, user_id: UUID, *reasons: CreditReason
) -> dict[UUID | None, int]:
    """Sum the entries, or those with `reasons`, per credit period. Packs are under None."""
    query = select(col(CreditLedgerEntry.credit_period_id), func.sum(CreditLedgerEntry.delta))
    query = query.where(CreditLedgerEntry.user_id == user_id)
    if reasons:
        query = query.where(col(CreditLedgerEntry.reason).in_(reasons))
    return dict(session.exec(query.group_by(col(CreditLedgerEntry.credit_period_id))).all())


def sum_credits_of_purchase(session: Session, user_id: UUID, purchase_id: UUID) -> int:
    query = select(CreditLedgerEntry.delta).where(
        CreditLedgerEntry.user_id == user_id, CreditLedgerEntry.purchase_id == purchase_id
    )
    return sum(session.exec(query))


def list_job_entries(session: Session, user_id: UUID, job_id: UUID) -> list[CreditLedgerEntry]:
    query = select(CreditLedgerEntry).where(
        CreditLedgerEntry.user_id == user_id, CreditLedgerEntry.job_id == job_id
    )
    return list(session.exec(query))


def sum_credit_balance(session: Session, user_id: UUID) -> CreditBalance:
    sums = sum_credits_by_period(session, user_id)
    balance, pack = sum(sums.values()), sums.get(None, 0)
    return CreditBalance(balance=balance, monthly=balance - pack, pack=pack)


def load_history_page(
    session: Session, user_id: UUID, cursor: int | None, page_size: int
) -> CreditHistoryPage:
    query = select(CreditLedgerEntry).where(CreditLedgerEntry.user_id == user_id)
    if cursor is not None:
        query = query.where(col(CreditLedgerEntry.id) < cursor)
    rows = session.exec(query.order_by(col(CreditLedgerEntry.id).desc()).limit(page_size + 1)).all()
    entries = [CreditHistoryEntry.model_validate(row) for row in rows[:page_size]]
    return CreditHistoryPage(
        entries=entries, next_cursor=entries[-1].id if len(rows) > page_size else None
    )
