import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { isTransientError } from "../../lib/api/errors";
import {
  formatDate,
  formatNightAndTime,
  getNight,
  getTimeZoneLabel,
} from "../../lib/domain/dubaiTime";
import { planFormSchema } from "../../lib/domain/plans";
import { joinDetails } from "../../lib/domain/text";
import { useNow } from "../../lib/hooks/clock";
import { useEventQuery } from "../../lib/hooks/listings";
import { useCreatePlanMutation } from "../../lib/hooks/plans";
import EventCover from "../events/EventCover";
import ActionButton from "../ui/ActionButton";
import ActionFooter from "../ui/ActionFooter";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import FieldLabel from "../ui/FieldLabel";
import FormScreen from "../ui/FormScreen";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import ScreenHeader from "../ui/ScreenHeader";
import { useUnsavedChangesGuard } from "../ui/unsavedChanges";
import PlanTitleField from "./PlanTitleField";

const OCCASIONS = ["Birthday", "After work"];

function FirstOption({ event, now }) {
  return (
    <View className="mt-2 gap-2">
      <FieldLabel label="First option" detail={getTimeZoneLabel(now)} />
      <View className="flex-row items-center gap-3.5">
        <EventCover event={{ ...event, photoUrl: event.venue.photos[0] }} size={60} />
        <View className="flex-1 gap-0.5">
          <AppText variant="item">{event.title}</AppText>
          <AppText variant="detail" color="foregroundMuted">
            {joinDetails(event.venue.name, formatNightAndTime(event.startsAt, now))}
          </AppText>
        </View>
      </View>
    </View>
  );
}

/** Names a new plan. `eventId`, if given, becomes its first option. */
export default function NewPlanScreen({ eventId }) {
  const now = useNow();
  const event = useEventQuery(eventId).data;
  const mutation = useCreatePlanMutation();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: standardSchemaResolver(planFormSchema),
    defaultValues: { title: "" },
  });
  const { guardSheet, allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const suggestions = [formatDate(getNight(event?.startsAt ?? now), "dddd [night]"), ...OCCASIONS];

  function openPlan(plan) {
    allowLeaving();
    router.replace(`/plan/${plan.shareToken}`);
  }

  const submitForm = handleSubmit(({ title }) =>
    mutation.mutate({ title, eventIds: eventId ? [eventId] : [] }, { onSuccess: openPlan }),
  );
  const notice = (
    <RequestFailedNotice
      error={mutation.error}
      onRetry={isTransientError(mutation.error) ? submitForm : undefined}
    />
  );

  return (
    <FormScreen
      header={<ScreenHeader title="New plan" leading="close" fallbackHref="/my-nights" />}
      footer={
        <ActionFooter notice={notice}>
          <ActionButton label="Create plan" busy={mutation.isPending} onPress={submitForm} />
        </ActionFooter>
      }
    >
      <View className="gap-2">
        <AppText variant="display">Where shall we go?</AppText>
        <AppText color="foregroundMuted">
          Pick a few nights, share the link and let your friends vote.
        </AppText>
      </View>
      <PlanTitleField control={control} onSubmitEditing={submitForm} />
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {suggestions.map((title) => (
          <Chip
            key={title}
            role="button"
            label={title}
            onPress={() => setValue("title", title, { shouldValidate: true })}
          />
        ))}
      </View>
      {event && <FirstOption event={event} now={now} />}
      {guardSheet}
    </FormScreen>
  );
}
