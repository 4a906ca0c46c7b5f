from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, String
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kadran.auth.models import User
from kadran.database import Base

# Byte order: independent of the database locale, and the order in which the app compares device ids.
ByteOrderedString = String(collation="C")


class StoredRecord(Base):
    __tablename__ = "records"
    __table_args__ = (Index(None, "user_id", "revision"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    collection: Mapped[str] = mapped_column(ByteOrderedString, primary_key=True)
    id: Mapped[str] = mapped_column(ByteOrderedString, primary_key=True)
    # Unique per user, and increasing in commit order.
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    device_id: Mapped[str] = mapped_column(ByteOrderedString)
    # Null for a tombstone.
    data: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    size_bytes: Mapped[int]
