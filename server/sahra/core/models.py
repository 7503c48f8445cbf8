from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from sahra.core.database import Base


class RateLimitCounter(Base):
    """Attempts in one window, which opens at the first attempt and closes at `expires_at`."""

    __tablename__ = "rate_limit_counters"

    name: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
