"""The editable columns of an offer, as a dict keyed by column name."""

from datetime import datetime
from typing import Any

from sahra.core.errors import InvalidInputError
from sahra.offers.models import Offer, OfferKind
from sahra.offers.schemas import OfferFields

OfferValues = dict[str, Any]


def get_offer_values(source: Offer | OfferFields) -> OfferValues:
    return {name: getattr(source, name) for name in OfferFields.model_fields}


def set_offer_values(offer: Offer, values: OfferValues, now: datetime) -> None:
    offer.set_active(values.get("active", offer.active), now)
    for name, value in values.items():
        setattr(offer, name, value)


def validate_offer_values(values: OfferValues, *, field_prefix: str = "") -> OfferValues:
    """Check the rules that span fields, and return values without those of the other kinds."""
    is_set_price = values["kind"] == OfferKind.SET_PRICE
    is_percent_off = values["kind"] == OfferKind.PERCENT_OFF
    errors = {}
    if values["reference_price"] <= 0:
        errors["referencePrice"] = "Enter a usual price above zero."
    if is_set_price and values["set_price"] is None:
        errors["setPrice"] = "Enter the offer price."
    elif is_set_price and values["set_price"] >= values["reference_price"]:
        errors["setPrice"] = "The offer price must be less than the usual price."
    if is_percent_off and values["percent"] is None:
        errors["percent"] = "Enter a whole number from 1 to 90."
    if values["valid_to"] <= values["valid_from"]:
        errors["validTo"] = "The offer must end after it starts."
    if errors:
        raise InvalidInputError(fields={field_prefix + name: errors[name] for name in errors})

    return values | {
        "set_price": values["set_price"] if is_set_price else None,
        "percent": values["percent"] if is_percent_off else None,
    }
