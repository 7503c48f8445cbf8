"""The offers that nights.csv refers to by key."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from sahra.offers.models import OfferKind


@dataclass(frozen=True)
class OfferTemplate:
    title: str
    terms: str
    reference_price: int
    percent: int | None = None
    set_price: int | None = None
    max_per_guest_per_night: int = 1
    # None means until the event ends.
    duration: timedelta | None = None

    def build_columns(self) -> dict[str, object]:
        kind = OfferKind.TWO_FOR_ONE
        if self.percent:
            kind = OfferKind.PERCENT_OFF
        elif self.set_price:
            kind = OfferKind.SET_PRICE
        return {
            "kind": kind,
            "title": self.title,
            "terms": self.terms,
            "reference_price": Decimal(self.reference_price),
            "percent": self.percent,
            "set_price": self.set_price,
            "max_per_guest_per_night": self.max_per_guest_per_night,
        }


COCKTAIL_TERMS = "Signature cocktails only. Order both together."

OFFER_TEMPLATES = {
    "food_25": OfferTemplate(
        "25% off food",
        "Food only, dine-in. Not valid with set menus or other offers.",
        200,
        percent=25,
    ),
    "food_15": OfferTemplate("15% off food", "Food only, dine-in.", 180, percent=15),
    "early_cocktails": OfferTemplate(
        "2 for 1 cocktails", COCKTAIL_TERMS, 65, duration=timedelta(hours=2)
    ),
    "cocktails": OfferTemplate("2 for 1 cocktails", COCKTAIL_TERMS, 65),
    "drinks": OfferTemplate(
        "2 for 1 drinks", "House drinks and mocktails.", 60, max_per_guest_per_night=2
    ),
    "drinks_20": OfferTemplate("20% off drinks", "On one bill, at the bar.", 225, percent=20),
    "bubbles": OfferTemplate(
        "Supper for AED 120", "Two courses and a glass of sparkling.", 240, set_price=120
    ),
    "mezze": OfferTemplate("2 for 1 mezze", "The cheaper platter is free. Dine-in.", 85),
    "set_menu": OfferTemplate(
        "Set menu AED 149", "Three courses for one guest. Drinks are extra.", 220, set_price=149
    ),
    "breakfast": OfferTemplate(
        "Breakfast AED 59", "One dish, one juice and a hot drink.", 95, set_price=59
    ),
    "brunch_195": OfferTemplate(
        "Brunch AED 195", "Soft drinks package, for one guest.", 275, set_price=195
    ),
    "brunch_295": OfferTemplate(
        "Brunch AED 295", "House package, for one guest. Book ahead.", 395, set_price=295
    ),
}

VENUE_WIDE_OFFER = OfferTemplate(
    "10% off the bill", "Tables of up to six. Not valid with other offers.", 350, percent=10
)
