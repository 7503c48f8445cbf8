"""Parses the query string of GET /events.

FastAPI's own parameter validation costs as much as the rest of a cached request. Phones send only
a few distinct query strings, so each is validated once and the result is memoized.
"""

from functools import lru_cache
from typing import Any
from urllib.parse import parse_qsl

from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from sahra.core.errors import InvalidInputError
from sahra.core.schemas import ApiModel, CalendarDate
from sahra.events.models import EventKind
from sahra.listings.schemas import EventSlot
from sahra.listings.service import ListingFilter


class ListingQuery(ApiModel):
    slot: EventSlot | None = None
    night: CalendarDate | None = None
    kind: EventKind | None = None
    include_live: bool = False


@lru_cache(maxsize=256)
def parse_listing_filter(query_string: bytes) -> ListingFilter:
    # parse_qsl drops a parameter without a value, so "kind=" selects every kind.
    parameters = dict(parse_qsl(query_string.decode("latin-1")))
    try:
        query = ListingQuery.model_validate(parameters)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
    if query.slot and query.night:
        raise InvalidInputError(
            f"slot={query.slot} and night={query.night} are mutually exclusive",
            fields={"night": "Choose a slot or a night, not both."},
        )
    period = query.night or query.slot or EventSlot.TONIGHT
    return ListingFilter(period, query.kind, query.include_live)


def build_openapi_parameters() -> list[dict[str, Any]]:
    """Describe the fields of ListingQuery as optional parameters, with their enums inlined."""
    model_schema = ListingQuery.model_json_schema()
    parameters = []
    for name, field_schema in model_schema["properties"].items():
        schema = field_schema.get("anyOf", [field_schema])[0]
        if "$ref" in schema:
            schema = model_schema["$defs"][schema["$ref"].removeprefix("#/$defs/")]
        parameters.append({"name": name, "in": "query", "required": False, "schema": schema})
    return parameters
