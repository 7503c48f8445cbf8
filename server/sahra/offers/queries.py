from sqlalchemy import ColumnElement, and_, exists, or_
from sqlalchemy.orm import aliased

from sahra.events.models import Event, EventStatus
from sahra.offers.models import Offer


def is_offer_available() -> ColumnElement[bool]:
    """Return the SQL condition for an active offer whose event, if it has one, is published."""
    event = aliased(Event)
    has_published_event = exists().where(
        event.id == Offer.event_id, event.status == EventStatus.PUBLISHED
    )
    return and_(Offer.active, or_(Offer.event_id.is_(None), has_published_event))
