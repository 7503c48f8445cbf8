import { useLocalSearchParams } from "expo-router";

import EditOfferScreen from "../../../components/venue/offers/EditOfferScreen";

export default function EditOfferRoute() {
  const { id } = useLocalSearchParams();
  return <EditOfferScreen key={id} offerId={id} />;
}
