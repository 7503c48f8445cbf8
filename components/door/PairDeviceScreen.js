import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";

import { pairingFormSchema } from "../../lib/domain/doorPin";
import { usePairDeviceMutation } from "../../lib/hooks/doorSettings";
import { useCurrentVenue } from "../../lib/hooks/venues";
import { useDoorStore } from "../../lib/session/door";
import StepTitle from "../accounts/StepTitle";
import ActionButton from "../ui/ActionButton";
import ActionFooter from "../ui/ActionFooter";
import ControlledFormField from "../ui/ControlledFormField";
import FormScreen from "../ui/FormScreen";
import NoticeBanner from "../ui/NoticeBanner";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import ScreenHeader from "../ui/ScreenHeader";

export default function PairDeviceScreen({ onPaired }) {
  const venue = useCurrentVenue();
  const pairing = useDoorStore((state) => state.pairing);
  const mutation = usePairDeviceMutation(venue);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(pairingFormSchema),
    defaultValues: { name: "Front door" },
  });
  const pairDevice = handleSubmit(({ name }) => mutation.mutate(name, { onSuccess: onPaired }));

  const footer = (
    <ActionFooter notice={<RequestFailedNotice error={mutation.error} onRetry={pairDevice} />}>
      <ActionButton label="Pair this device" busy={mutation.isPending} onPress={pairDevice} />
    </ActionFooter>
  );

  return (
    <FormScreen
      header={<ScreenHeader title="Door mode" fallbackHref="/venue/dashboard" />}
      footer={footer}
    >
      <StepTitle
        title="Use it at the door"
        message={`Pair this device once with ${venue.name}. From then on the PIN alone opens door mode, where staff can only check codes and tick off arrivals.`}
      />
      {pairing && pairing.venueId !== venue.id && (
        <NoticeBanner
          tone="warning"
          title={`This device works the door at ${pairing.venueName}`}
          message="Pairing it here replaces that."
        />
      )}
      <ControlledFormField
        control={control}
        name="name"
        label="Device name"
        hint="So you can tell it apart in Settings."
        returnKeyType="done"
        onSubmitEditing={pairDevice}
      />
    </FormScreen>
  );
}
