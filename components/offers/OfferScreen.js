import { useState } from "react";
import { ScrollView, View } from "react-native";

import { isNetworkError } from "../../lib/api/errors";
import { getNow } from "../../lib/api/serverClock";
import { getNight } from "../../lib/domain/dubaiTime";
import { CODE_WINDOW_MS } from "../../lib/domain/offerCode";
import { formatOfferLimit, getTicketStatus } from "../../lib/domain/offerValidity";
import { useNow } from "../../lib/hooks/clock";
import { useEventQuery, useOfferQuery } from "../../lib/hooks/listings";
import { useIsOnline } from "../../lib/hooks/network";
import { useOfferSecretQuery } from "../../lib/hooks/offerSecrets";
import { useOfferRedemptionsQuery } from "../../lib/hooks/savings";
import DetailFallback, { hasDetail } from "../events/DetailFallback";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import NoticeBanner from "../ui/NoticeBanner";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";
import RedeemedScreen from "./RedeemedScreen";
import RedemptionTicket from "./RedemptionTicket";
import TicketBody from "./TicketBody";

function OfferLayout({ title, children }) {
  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader leading="close" title={title} />
      <ScrollView tabIndex={0} contentContainerClassName="grow gap-4 px-5 pb-5 pt-1">
        {children}
      </ScrollView>
    </Screen>
  );
}

function OfferTerms({ offer, useCount }) {
  const hasUsesLeft = useCount > 0 && useCount < offer.maxPerGuestPerNight;
  const usage = hasUsesLeft && `You've used ${useCount} tonight.`;

  return (
    <View className="gap-1">
      <AppText role="heading" aria-level={2} variant="item">
        Terms
      </AppText>
      <AppText color="foregroundMuted">
        {[offer.terms, formatOfferLimit(offer), usage].filter(Boolean).join(" ")}
      </AppText>
    </View>
  );
}

function BrightnessNote() {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="sunny-outline" size={16} color="foregroundSubtle" />
      <AppText variant="detail" color="foregroundSubtle" className="shrink">
        Brightness is up so the scanner can read it.
      </AppText>
    </View>
  );
}

function OfferRedemption({ offer, cover }) {
  const now = useNow(CODE_WINDOW_MS);
  const isOnline = useIsOnline();
  const secretQuery = useOfferSecretQuery(offer);
  const redemptionsQuery = useOfferRedemptionsQuery(offer.id);
  const [shownSince, setShownSince] = useState(getNow);

  const redemptions = (redemptionsQuery.data ?? []).filter(({ night }) => night === getNight(now));
  const [lastRedemption] = redemptions;
  const status = getTicketStatus({ offer, redemptions, shownSince, now });

  if (status === "redeemed") {
    const hasUsesLeft = redemptions.length < offer.maxPerGuestPerNight;
    const showCodeAgain = () => setShownSince(Date.parse(lastRedemption.redeemedAt) + 1);
    return (
      <RedeemedScreen
        offer={offer}
        cover={cover}
        redemption={lastRedemption}
        now={now}
        onUseAgain={hasUsesLeft ? showCodeAgain : undefined}
      />
    );
  }

  const isCodeShown = status === "valid" && secretQuery.data !== undefined;
  const isOffline = !isOnline || isNetworkError(redemptionsQuery.error);
  return (
    <OfferLayout title={isCodeShown ? "Show this to staff" : "Your offer"}>
      <RedemptionTicket offer={offer} cover={cover} now={now}>
        <TicketBody
          status={status}
          offer={offer}
          lastRedemption={lastRedemption}
          secretQuery={secretQuery}
          now={now}
        />
      </RedemptionTicket>
      {isCodeShown && isOffline && (
        <NoticeBanner
          tone="warning"
          icon="cloud-offline-outline"
          title="You're offline. Your code still works."
        />
      )}
      <OfferTerms offer={offer} useCount={redemptions.length} />
      {isCodeShown && <BrightnessNote />}
    </OfferLayout>
  );
}

/** Returns the event's copy of the offer while the offer's own request has had no response. */
function findCachedOffer(event, offerQuery, offerId) {
  if (offerQuery.isError && !isNetworkError(offerQuery.error)) return undefined;
  const offer = event?.offers.find(({ id }) => id === offerId);
  return offer && { ...offer, venue: event.venue };
}

/** For a signed-in guest. eventId, when given, selects the cover. */
export default function OfferScreen({ offerId, eventId }) {
  const offerQuery = useOfferQuery(offerId);
  const { data: event } = useEventQuery(eventId);

  const offer = hasDetail(offerQuery)
    ? offerQuery.data
    : findCachedOffer(event, offerQuery, offerId);
  if (offer) {
    const { id, kind } = event ?? offer.venue;
    return <OfferRedemption offer={offer} cover={{ id, kind, photoUrl: offer.venue.photos[0] }} />;
  }
  if (offerQuery.isError) return <DetailFallback query={offerQuery} leading="close" />;
  return (
    <OfferLayout>
      <SkeletonGroup>
        <SkeletonBlock className="h-[552px] rounded-corner28" />
      </SkeletonGroup>
    </OfferLayout>
  );
}
