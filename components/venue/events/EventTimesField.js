import { useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";

import { getNow } from "../../../lib/api/serverClock";
import { formatDayAndTime, formatTime, getTimeZoneLabel } from "../../../lib/domain/dubaiTime";
import { formatDuration, rescheduleEvent } from "../../../lib/domain/eventForm";
import { joinDetails } from "../../../lib/domain/text";
import DateTimeField from "../../ui/DateTimeField";
import FieldMessage from "../../ui/FieldMessage";

/** The start is a date and a time. The end is a time, on the next day unless it is later. */
export default function EventTimesField({ form }) {
  const { control } = form;
  const [startsAt, endsAt] = useWatch({ control, name: ["startsAt", "endsAt"] });
  const { errors, isSubmitted } = useFormState({ control });
  const hint = joinDetails(
    `Lasts ${formatDuration({ startsAt, endsAt })}`,
    getTimeZoneLabel(getNow()),
  );

  function changeTimes(change) {
    for (const [name, value] of Object.entries(rescheduleEvent(form.getValues(), change))) {
      form.setValue(name, value, { shouldDirty: true });
    }
    if (isSubmitted) form.trigger(["startsAt", "endsAt"]);
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-x-2.5 gap-y-4">
        <DateTimeField
          label="Starts"
          value={startsAt}
          error={errors.startsAt?.message}
          onChange={(instant) => changeTimes({ startsAt: instant })}
          className="min-w-40 flex-1"
        />
        <DateTimeField
          label="Ends"
          mode="time"
          value={endsAt}
          formatValue={formatDayAndTime}
          error={errors.endsAt?.message}
          onChange={(instant) => changeTimes({ endTime: formatTime(instant) })}
          className="min-w-40 flex-1"
        />
      </View>
      <FieldMessage hint={hint} />
    </View>
  );
}
