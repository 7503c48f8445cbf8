"""The frames that a client sends, and their parsing."""

from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter, ValidationError

from sahra.bookings.schemas import MessageCreate
from sahra.core.schemas import ApiModel, Text
from sahra.core.validation import build_invalid_input_error
from sahra.realtime.errors import FrameTooLargeError, InvalidFrameError

MAX_FRAME_BYTES = 16 * 1024


class RoomKind(StrEnum):
    BOOKING = "booking"
    PLAN = "plan"
    VENUE = "venue"
    DOOR = "door"
    # Joined on authentication, never by a frame.
    PROFILE = "profile"


class AuthFrame(ApiModel):
    type: Literal["auth"]
    token: Text


class RoomFrame(ApiModel):
    type: Literal["join", "leave"]
    room: Literal[RoomKind.BOOKING, RoomKind.PLAN, RoomKind.VENUE, RoomKind.DOOR]
    id: UUID


class MessageFrame(MessageCreate):
    type: Literal["message"]
    booking_id: UUID


class VoteFrame(ApiModel):
    type: Literal["vote"]
    # The share token of the plan.
    token: Annotated[Text, Field(max_length=100)]
    option_id: UUID


class PingFrame(ApiModel):
    type: Literal["ping"]


ClientFrame = AuthFrame | RoomFrame | MessageFrame | VoteFrame | PingFrame
CLIENT_FRAME_ADAPTER: TypeAdapter[ClientFrame] = TypeAdapter(
    Annotated[ClientFrame, Field(discriminator="type")]
)


def parse_frame(text: str | None) -> ClientFrame:
    """Parse a text frame. `text` is None for a binary frame."""
    if text is None:
        raise InvalidFrameError("frame is binary")
    if len(text.encode()) > MAX_FRAME_BYTES:
        raise FrameTooLargeError(f"frame exceeds {MAX_FRAME_BYTES} bytes")
    try:
        return CLIENT_FRAME_ADAPTER.validate_json(text)
    except ValidationError as error:
        failures = error.errors()
        if not failures[0]["loc"]:
            raise InvalidFrameError(f"frame failed with type={failures[0]['type']}") from error
        # Each location starts with the frame's type.
        raise build_invalid_input_error(
            [{**failure, "loc": failure["loc"][1:]} for failure in failures]
        ) from error


def get_frame_reference(frame: ClientFrame) -> dict[str, object]:
    """Return the properties by which a client matches an answer to the frame that it sent."""
    return {"requestType": frame.type, **frame.model_dump(include={"room", "id"})}
