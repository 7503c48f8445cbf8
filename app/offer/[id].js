import { useLocalSearchParams } from "expo-router";

import RequireAccount from "../../components/accounts/RequireAccount";
import OfferScreen from "../../components/offers/OfferScreen";

export default function OfferRoute() {
  const { id, eventId } = useLocalSearchParams();
  return (
    <RequireAccount
      title="Sign in to use this offer"
      message="Your code is yours alone, and what you save stays on your account."
    >
      <OfferScreen offerId={id} eventId={eventId} />
    </RequireAccount>
  );
}
