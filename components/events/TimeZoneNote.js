import { getTimeZoneLabel } from "../../lib/domain/dubaiTime";
import { useNow } from "../../lib/hooks/clock";
import Badge from "../ui/Badge";

/** Labels the times of a whole list. Renders nothing on a phone whose UTC offset is Dubai's. */
export default function TimeZoneNote({ className = "" }) {
  const timeZoneLabel = getTimeZoneLabel(useNow());
  if (!timeZoneLabel) return null;

  return <Badge icon="time-outline" label={timeZoneLabel} className={className} />;
}
