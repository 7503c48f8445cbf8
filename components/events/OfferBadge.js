import Badge from "../ui/Badge";

export default function OfferBadge({ title, isOnCover = false, className = "" }) {
  return (
    <Badge
      icon="pricetag"
      tone={isOnCover ? "coverOffer" : "offer"}
      label={title}
      className={`self-start ${className}`}
    />
  );
}
