import Badge from "../ui/Badge";

/** The badge on the cover of an event that is running. */
export default function LiveBadge({ label = "Live", className = "" }) {
  return <Badge live tone="cover" label={label} className={`self-start ${className}`} />;
}
