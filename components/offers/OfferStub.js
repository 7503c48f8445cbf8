import { View } from "react-native";

import { formatOfferValidity } from "../../lib/domain/offerValidity";
import EventCover from "../events/EventCover";
import AppText from "../ui/AppText";

/** The top of the ticket, which names the offer in every state. */
export default function OfferStub({ offer, cover, now }) {
  const validity = formatOfferValidity(offer, now);

  return (
    <View className="flex-row items-center gap-3 rounded-t-corner28 bg-paper py-5 pl-6 pr-5">
      <View className="flex-1">
        <AppText role="heading" aria-level={2} variant="headline" color="ink" className="mb-1">
          {offer.title}
        </AppText>
        <AppText variant="label" color="ink">
          {offer.venue.name}
        </AppText>
        <AppText variant="detail" color="inkMuted">
          {validity === "ended" ? "Ended" : `Valid ${validity}`}
        </AppText>
      </View>
      <EventCover event={cover} size={84} />
    </View>
  );
}
