import { View } from "react-native";

import { getTimeZoneLabel } from "../../lib/domain/dubaiTime";
import { formatOfferValidity } from "../../lib/domain/offerValidity";
import { joinDetails } from "../../lib/domain/text";
import EventCover from "../events/EventCover";
import AppText from "../ui/AppText";
import { useTicketColor, useTicketWidth } from "./ticketStyle";

const FULL_COVER_MIN_WIDTH = 320;
// A longer title is set smaller, so that it does not push the code off the screen.
const MAX_HEADLINE_LENGTH = 24;

/** The top of the ticket, which names the offer in every state. */
export default function OfferStub({ offer, cover, now }) {
  const validity = formatOfferValidity(offer, now);
  const backgroundColor = useTicketColor();
  const titleVariant = offer.title.length > MAX_HEADLINE_LENGTH ? "item" : "headline";
  const coverSize = useTicketWidth() < FULL_COVER_MIN_WIDTH ? 56 : 84;

  return (
    <View
      className="flex-row items-center gap-3 rounded-t-corner28 py-5 pl-6 pr-5"
      style={{ backgroundColor }}
    >
      <View className="flex-1">
        <AppText role="heading" aria-level={2} variant={titleVariant} color="ink" className="mb-1">
          {offer.title}
        </AppText>
        <AppText variant="label" color="ink" numberOfLines={1}>
          {offer.venue.name}
        </AppText>
        <AppText variant="detail" color="inkMuted">
          {joinDetails(validity === "ended" ? "Ended" : `Valid ${validity}`, getTimeZoneLabel(now))}
        </AppText>
      </View>
      <EventCover event={cover} size={coverSize} />
    </View>
  );
}
