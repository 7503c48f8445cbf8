import { useRouter } from "expo-router";
import { View } from "react-native";

import { getErrorMessage } from "../../../lib/api/errors";
import { formatAed } from "../../../lib/domain/money";
import { formatValidityNights, getOfferState } from "../../../lib/domain/offerForm";
import { useUpdateOfferMutation } from "../../../lib/hooks/venueProgramme";
import ActionButton from "../../ui/ActionButton";
import AppText from "../../ui/AppText";
import Badge from "../../ui/Badge";
import Card from "../../ui/Card";
import PressableScale from "../../ui/PressableScale";
import { showSnackbar } from "../../ui/snackbar";

const BADGES = {
  running: { label: "Running", tone: "positive", icon: "checkmark-circle" },
  scheduled: { label: "Scheduled", tone: "pending", icon: "time" },
  paused: { label: "Paused", icon: "pause" },
  ended: { label: "Ended" },
};

export default function ManagedOfferItem({ offer, now }) {
  const router = useRouter();
  const mutation = useUpdateOfferMutation(offer.venueId);
  const state = getOfferState(offer, now);
  const details = `Saves ${formatAed(offer.savingAmount)} · ${formatValidityNights(offer)}`;
  const toggleLabel = offer.active ? "Pause" : "Resume";

  function toggleActive() {
    mutation.mutate(
      { offerId: offer.id, changes: { active: !offer.active } },
      {
        onSuccess: ({ active }) => showSnackbar(active ? "Offer resumed" : "Offer paused"),
        onError: (error) => showSnackbar(getErrorMessage(error), { tone: "negative" }),
      },
    );
  }

  return (
    <Card padded={false} className="mb-2.5 flex-row items-center pr-4">
      <PressableScale
        aria-label={`${offer.title}, ${details}, ${BADGES[state].label}`}
        className="flex-1 gap-1 p-4"
        onPress={() => router.push(`/venue/offer/${offer.id}`)}
      >
        <AppText
          variant="item"
          className="text-left"
          color={state === "running" ? "offer" : "foreground"}
        >
          {offer.title}
        </AppText>
        <AppText variant="detail" color="foregroundMuted">
          {details}
        </AppText>
        <View className="mt-1 flex-row">
          <Badge {...BADGES[state]} />
        </View>
      </PressableScale>
      {state !== "ended" && (
        <ActionButton
          label={toggleLabel}
          aria-label={`${toggleLabel} ${offer.title}`}
          variant="tonal"
          compact
          busy={mutation.isPending && mutation.variables.offerId === offer.id}
          onPress={toggleActive}
        />
      )}
    </Card>
  );
}
