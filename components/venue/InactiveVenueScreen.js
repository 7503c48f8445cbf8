import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { View } from "react-native";

import { getErrorMessage } from "../../lib/api/errors";
import { useCurrentVenue, useManagedVenuesQuery } from "../../lib/hooks/venues";
import ActionButton from "../ui/ActionButton";
import EmptyLayout from "../ui/EmptyLayout";
import LinkButton from "../ui/LinkButton";
import { showSnackbar } from "../ui/snackbar";
import VenueGateScreen from "./VenueGateScreen";
import VenueSwitcher from "./VenueSwitcher";

const TEXT_BY_STATUS = {
  pending: {
    title: "Pending approval",
    message:
      "We’re reviewing your application. Once it’s approved you can list your nights and take bookings here.",
  },
  suspended: {
    title: "Venue suspended",
    message:
      "Guests can’t see or book this venue for now. Your events and bookings are kept. Contact Sahra to have it restored.",
  },
};

export default function InactiveVenueScreen() {
  const router = useRouter();
  const venue = useCurrentVenue();
  const { refetch } = useManagedVenuesQuery();
  const checkMutation = useMutation({
    mutationFn: () => refetch({ throwOnError: true }),
    onSuccess: ({ data }) => {
      const isUnchanged = data.some(({ id, status }) => id === venue.id && status === venue.status);
      if (isUnchanged) showSnackbar("No change yet", { tone: "neutral" });
    },
    onError: (error) => showSnackbar(getErrorMessage(error), { tone: "negative" }),
  });

  return (
    <VenueGateScreen>
      <View className="flex-row px-5 py-3">
        <VenueSwitcher subtitle={venue.address} />
      </View>
      <EmptyLayout {...TEXT_BY_STATUS[venue.status]}>
        <ActionButton
          label="Check again"
          busy={checkMutation.isPending}
          onPress={() => checkMutation.mutate()}
          className="mt-6 min-w-[188px]"
        />
        <LinkButton
          label="Terms and contact details"
          onPress={() => router.push("/legal/terms")}
          className="mt-2"
        />
      </EmptyLayout>
    </VenueGateScreen>
  );
}
