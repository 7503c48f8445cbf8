import moment from "moment-timezone/moment-timezone";

/**
 * Time in Asia/Dubai. An instant is an ISO 8601 string or epoch milliseconds. A date is
 * "YYYY-MM-DD". A night runs from 06:00 to 06:00 and is identified by the date it starts on.
 */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DUBAI_TIME_ZONE = "Asia/Dubai";

const NIGHT_START_TIME = "06:00";
const DATE_FORMAT = "YYYY-MM-DD";

// The full time zone database would add 0.7 MB to the bundle.
moment.tz.add("Asia/Dubai|LMT +04|-3F.c -40|01|-21JfF.c|39e5");

export function toDubaiMoment(instant) {
  return moment.tz(new Date(instant), DUBAI_TIME_ZONE);
}

export function getDubaiDate(instant) {
  return toDubaiMoment(instant).format(DATE_FORMAT);
}

export function addDays(date, dayCount) {
  return moment.utc(date, DATE_FORMAT).add(dayCount, "days").format(DATE_FORMAT);
}

/** Returns the epoch milliseconds of time ("HH:mm") on the calendar date. */
export function toInstant(date, time) {
  return moment.tz(`${date} ${time}`, `${DATE_FORMAT} HH:mm`, DUBAI_TIME_ZONE).valueOf();
}

/** Returns the epoch milliseconds of time ("HH:mm") within night: 00:30 is on the next date. */
export function toNightInstant(night, time) {
  return toInstant(time < NIGHT_START_TIME ? addDays(night, 1) : night, time);
}

export function getNight(instant) {
  const date = getDubaiDate(instant);
  return formatTime(instant) < NIGHT_START_TIME ? addDays(date, -1) : date;
}

export function getNightStart(night) {
  return toInstant(night, NIGHT_START_TIME);
}

export function getNightEnd(night) {
  return getNightStart(addDays(night, 1));
}

/** "21:00" */
export function formatTime(instant) {
  return toDubaiMoment(instant).format("HH:mm");
}

/** "21:00–01:00" */
export function formatTimeRange(startsAt, endsAt) {
  return `${formatTime(startsAt)}–${formatTime(endsAt)}`;
}

/** "Sat 16 Jan", or date in another moment pattern. */
export function formatDate(date, pattern = "ddd D MMM") {
  return moment.utc(date, DATE_FORMAT).format(pattern);
}

/** "Sat 16 Jan, 21:00" */
export function formatDayAndTime(instant) {
  return toDubaiMoment(instant).format("ddd D MMM, HH:mm");
}

/** "Tonight", "Tomorrow" or "Sat 16 Jan" */
export function formatNight(night, now) {
  const currentNight = getNight(now);
  if (night === currentNight) return "Tonight";
  // After midnight the next night starts today, and "Tomorrow" would name the wrong date.
  const isBeforeMidnight = currentNight === getDubaiDate(now);
  if (isBeforeMidnight && night === addDays(currentNight, 1)) return "Tomorrow";
  return formatDate(night);
}

/** "Tonight, 22:30", "Today, 13:00", "Sat 16 Jan, 13:00" or "Fri night, Sat 01:00" */
export function formatNightAndTime(instant, now) {
  const night = getNight(instant);
  const date = getDubaiDate(instant);
  const time = formatTime(instant);

  if (night !== date) {
    const isWithinWeek = night >= getNight(now) && night < addDays(getNight(now), 7);
    const nightLabel = formatDate(night, isWithinWeek ? "ddd" : "ddd D MMM");
    return `${nightLabel} night, ${formatDate(date, "ddd")} ${time}`;
  }
  if (night === getNight(now)) return `${time < "17:00" ? "Today" : "Tonight"}, ${time}`;
  return formatDayAndTime(instant);
}

/** "21:12" on the date of now, otherwise "Thu 14 Jan, 21:12". */
export function formatRecentTime(instant, now) {
  const isToday = getDubaiDate(instant) === getDubaiDate(now);
  return isToday ? formatTime(instant) : formatDayAndTime(instant);
}

/** "4:39" */
export function formatCountdown(secondCount) {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, "0")}`;
}

/** Returns "Dubai time" when the device's UTC offset differs from Dubai's, otherwise null. */
export function getTimeZoneLabel(now) {
  const deviceOffsetMinutes = -new Date(now).getTimezoneOffset();
  return deviceOffsetMinutes === toDubaiMoment(now).utcOffset() ? null : "Dubai time";
}
