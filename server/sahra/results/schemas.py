from datetime import date
from decimal import Decimal
from enum import IntEnum

from sahra.core.schemas import ApiModel, Money


class ResultPeriod(IntEnum):
    """A number of nights that ends with the current one."""

    WEEK = 7
    MONTH = 30


class ResultFigures(ApiModel):
    """booking_count includes every status; guest_count sums the party sizes of arrivals."""

    booking_count: int = 0
    guest_count: int = 0
    arrival_count: int = 0
    no_show_count: int = 0
    redemption_count: int = 0
    saved_amount: Money = Decimal(0)


class NightResult(ResultFigures):
    night: date


class BookingStatusCounts(ApiModel):
    requested: int = 0
    confirmed: int = 0
    arrived: int = 0
    no_show: int = 0
    declined: int = 0
    cancelled: int = 0


class TonightResult(NightResult):
    status_counts: BookingStatusCounts


class TopNight(ApiModel):
    title: str
    booking_count: int
    guest_count: int


class TopOffer(ApiModel):
    title: str
    redemption_count: int
    saved_amount: Money


class VenueResults(ApiModel):
    """nights holds every night of the period, oldest first."""

    tonight: TonightResult
    totals: ResultFigures
    nights: list[NightResult]
    top_nights: list[TopNight]
    top_offers: list[TopOffer]
