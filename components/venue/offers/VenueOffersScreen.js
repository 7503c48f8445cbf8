import { useRouter } from "expo-router";

import { useNow } from "../../../lib/hooks/clock";
import { useVenueOfferListQuery } from "../../../lib/hooks/venueProgramme";
import { useCurrentVenue } from "../../../lib/hooks/venues";
import AppText from "../../ui/AppText";
import EmptyLayout from "../../ui/EmptyLayout";
import IconButton from "../../ui/IconButton";
import Screen from "../../ui/Screen";
import ScreenHeader from "../../ui/ScreenHeader";
import ProgrammeList from "../ProgrammeList";
import ManagedOfferItem from "./ManagedOfferItem";

const EXPLANATION =
  "A venue offer shows on every event within its dates. For one night only, add the offer to that event.";

export default function VenueOffersScreen() {
  const router = useRouter();
  const now = useNow();
  const query = useVenueOfferListQuery(useCurrentVenue().id);

  function openNewOffer() {
    router.push("/venue/offer/new");
  }

  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader
        title="Venue offers"
        fallbackHref="/venue/events"
        trailing={
          <IconButton icon="add" label="New offer" variant="brand" onPress={openNewOffer} />
        }
      />
      <ProgrammeList
        query={query}
        renderItem={(offer) => <ManagedOfferItem offer={offer} now={now} />}
        header={
          <AppText variant="detail" color="foregroundMuted" className="pb-4 pt-1">
            {EXPLANATION}
          </AppText>
        }
        emptyLayout={
          <EmptyLayout
            title="No venue offers yet"
            message={EXPLANATION}
            actionLabel="Create an offer"
            onAction={openNewOffer}
          />
        }
      />
    </Screen>
  );
}
