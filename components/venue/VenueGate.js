import { useQueryClient } from "@tanstack/react-query";
import { useGlobalSearchParams, usePathname } from "expo-router";
import { useLayoutEffect } from "react";

import { findCurrentVenue } from "../../lib/domain/venues";
import { useRealtimeRoom } from "../../lib/hooks/realtime";
import { useRequestCountRefetch } from "../../lib/hooks/venueBookings";
import {
  CurrentVenueContext,
  useManagedVenuesQuery,
  useVenueRefetchOnRefusal,
} from "../../lib/hooks/venues";
import { useAccountStore, useCanShowAccountScreens } from "../../lib/session/account";
import { selectVenue, useVenueModeStore } from "../../lib/session/venueMode";
import SecondFactorStep from "../accounts/SecondFactorStep";
import SignInPrompt from "../accounts/SignInPrompt";
import PairedDeviceEntry from "../door/PairedDeviceEntry";
import EmptyLayout from "../ui/EmptyLayout";
import FormScreen from "../ui/FormScreen";
import RequestFailedLayout from "../ui/RequestFailedLayout";
import ScreenHeader from "../ui/ScreenHeader";
import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";
import InactiveVenueScreen from "./InactiveVenueScreen";
import { useVenueModeChange } from "./navigation";
import VenueGateScreen from "./VenueGateScreen";

function VenueRoom({ venueId }) {
  const queryClient = useQueryClient();
  useRealtimeRoom("venue", venueId, () =>
    queryClient.invalidateQueries({ queryKey: ["venue", venueId] }),
  );
  return null;
}

/**
 * Selects the venue that a /venue/* link names in its venueId parameter. Without any selection it
 * stores defaultVenueId, so that a venue linked later does not replace the one in use.
 */
function VenueSelection({ defaultVenueId }) {
  const { venueId } = useGlobalSearchParams();
  const linkedVenueId = usePathname().startsWith("/venue/") ? venueId : undefined;

  useLayoutEffect(() => {
    if (linkedVenueId) selectVenue(linkedVenueId);
  }, [linkedVenueId]);
  useLayoutEffect(() => {
    if (useVenueModeStore.getState().venueId === null) selectVenue(defaultVenueId);
  }, [defaultVenueId]);
  return null;
}

function MissingVenueNotice({ query }) {
  if (query.data) {
    return (
      <EmptyLayout
        title="No venue on this account"
        message="Venues join Sahra by applying to us. Once we’ve linked yours, it opens here."
      />
    );
  }
  if (query.isError) return <RequestFailedLayout error={query.error} onRetry={query.refetch} />;
  return (
    <SkeletonGroup>
      <SkeletonBlock className="mx-5 mt-4 h-8 w-48 rounded-corner7" />
      <SkeletonBlock className="mx-5 mt-5 h-48 rounded-corner20" />
      <SkeletonBlock className="mx-5 mt-2.5 h-28 rounded-corner20" />
    </SkeletonGroup>
  );
}

function CurrentVenueProvider({ children }) {
  const query = useManagedVenuesQuery();
  const selectedVenueId = useVenueModeStore((state) => state.venueId);
  const venue = findCurrentVenue(query.data ?? [], selectedVenueId);
  useVenueRefetchOnRefusal();
  useRequestCountRefetch();

  if (!venue) {
    return (
      <VenueGateScreen>
        <MissingVenueNotice query={query} />
      </VenueGateScreen>
    );
  }
  return (
    <CurrentVenueContext value={venue}>
      <VenueSelection defaultVenueId={venue.status === "active" ? venue.id : null} />
      {query.data.map(
        ({ id, status }) => status === "active" && <VenueRoom key={id} venueId={id} />,
      )}
      {venue.status === "active" ? children : <InactiveVenueScreen />}
    </CurrentVenueContext>
  );
}

/** Renders children for a manager who has passed the second factor and selected an active venue. */
export default function VenueGate({ children }) {
  const token = useAccountStore((state) => state.token);
  const canShowAccountScreens = useCanShowAccountScreens();
  const changeVenueMode = useVenueModeChange();

  if (!token) {
    return (
      <VenueGateScreen>
        <SignInPrompt
          title="Sign in to run your venue"
          message="Use the email address that we linked to it."
        />
      </VenueGateScreen>
    );
  }
  if (!canShowAccountScreens) {
    return (
      <FormScreen
        header={<ScreenHeader leading="close" onLeadingPress={() => changeVenueMode(false)} />}
      >
        <SecondFactorStep purpose="sign_in" />
        <PairedDeviceEntry />
      </FormScreen>
    );
  }
  return <CurrentVenueProvider>{children}</CurrentVenueProvider>;
}
