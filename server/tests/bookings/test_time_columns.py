from datetime import datetime, timedelta

from sahra.core.dubai_time import DUBAI_ZONE, get_night


async def test_generated_columns_agree_with_dubai_time(create_booking, manager, guest):
    midnight = datetime(2027, 3, 1, tzinfo=DUBAI_ZONE)

    for minute_count in (0, 239, 240, 359, 360, 1439):
        starts_at = midnight + timedelta(minutes=minute_count)
        booking = await create_booking(manager.venue, guest, starts_at=starts_at)

        assert (booking.starts_at, booking.night) == (starts_at, get_night(starts_at))
