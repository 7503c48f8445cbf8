import { getDisplayStatus, STATUS_LABELS } from "../../lib/domain/bookingStatus";
import { useNow } from "../../lib/hooks/clock";
import Badge from "../ui/Badge";
import { STATUS_APPEARANCE } from "./statusAppearance";

/** @param {{ booking: { status: string, startsAt: string } }} props */
export default function BookingStatusBadge({ booking, className }) {
  const status = getDisplayStatus(booking, useNow());
  const { tone, icon } = STATUS_APPEARANCE[status];
  return <Badge label={STATUS_LABELS[status]} tone={tone} icon={icon} className={className} />;
}
