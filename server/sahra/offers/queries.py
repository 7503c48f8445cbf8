from datetime import datetime

from sqlalchemy import ColumnElement, and_, exists, or_
from sqlalchemy.orm import aliased

from sahra.events.models import Event, EventStatus
from sahra.offers.models import Offer


def is_offer_available(instant: datetime | None = None) -> ColumnElement[bool]:
    """Return the SQL condition for an active offer whose event, if it has one, is published.

    A pause, deletion or cancellation that is later than instant is disregarded.
    """
    event = aliased(Event)
    is_active: ColumnElement[bool] = Offer.active.expression
    is_published = event.status == EventStatus.PUBLISHED
    if instant is not None:
        is_active |= Offer.deactivated_at > instant
        is_published |= event.cancelled_at > instant
    has_published_event = exists().where(event.id == Offer.event_id, is_published)
    return and_(is_active, or_(Offer.event_id.is_(None), has_published_event))
