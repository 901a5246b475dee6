"""Tables of purchases, entitlements and credits."""

from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, UniqueConstraint
from sqlmodel import Field, SQLModel

from roomwright.billing.schemas import CreditReason, CreditType, EntitlementSource
from roomwright.billing.tiers import Tier
from roomwright.billing.verification import Store
from roomwright.database import create_enum_type


class Purchase(SQLModel, table=True):
    """A verified payment. It outlives its account, so that its receipt cannot count again."""

    __tablename__ = "purchases"
    __table_args__ = (UniqueConstraint("store", "transaction_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    store: Store = Field(sa_type=create_enum_type(Store))
    transaction_id: str
    purchase_key: str = Field(index=True)
    product_id: str
    quantity: int
    is_revoked: bool = False
    reported_at: datetime
    # When to ask Play about this purchase again.
    next_verification_at: datetime | None = Field(default=None, index=True)


class Entitlement(SQLModel, table=True):
    """One period of a paid tier. A user with no active period is on the free tier."""

    __tablename__ = "entitlements"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    purchase_id: UUID | None = Field(default=None, foreign_key="purchases.id", unique=True)
    tier: Tier = Field(sa_type=create_enum_type(Tier))
    source: EntitlementSource = Field(sa_type=create_enum_type(EntitlementSource))
    period_start: datetime
    period_end: datetime = Field(index=True)
    # When another period took over before `period_end`.
    replaced_at: datetime | None = None
    is_revoked: bool = False
    will_renew: bool
    renewal_reported_at: datetime | None = None
    # Shared with the replaced period when an upgrade keeps the billing date.
    credit_period_id: UUID = Field(default_factory=uuid4)


class CreditLedgerEntry(SQLModel, table=True):
    """Append-only. A balance is the sum of `delta`."""

    __tablename__ = "credit_ledger"
    __table_args__ = (
        UniqueConstraint("job_id", "reason"),
        CheckConstraint(
            "(credit_type = 'monthly') = (credit_period_id IS NOT NULL)",
            name="ck_credit_ledger_period",
        ),
    )

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    delta: int
    reason: CreditReason = Field(sa_type=create_enum_type(CreditReason))
    credit_type: CreditType = Field(sa_type=create_enum_type(CreditType))
    credit_period_id: UUID | None = None
    purchase_id: UUID | None = Field(default=None, foreign_key="purchases.id")
    job_id: UUID | None = None
    created_at: datetime = Field(default_factory=lambda: datetime.now(UTC))
