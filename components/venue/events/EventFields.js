import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { MAX_DESCRIPTION_LENGTH } from "../../../lib/domain/eventForm";
import { EVENT_KINDS } from "../../../lib/domain/eventKinds";
import EventCover from "../../events/EventCover";
import ControlledFormField from "../../ui/ControlledFormField";
import ControlledChoiceField from "../ControlledChoiceField";
import EventOffersField from "./EventOffersField";
import EventTimesField from "./EventTimesField";

/** The fields of an event. children are rendered below the times. */
export default function EventFields({ form, eventId, photoUrl, children }) {
  const { control } = form;
  const kind = useWatch({ control, name: "kind" });

  return (
    <>
      <View className="flex-row gap-3.5">
        <EventCover event={{ id: eventId, kind, photoUrl }} size={104} />
        <ControlledFormField
          control={control}
          name="title"
          label="Title"
          autoCapitalize="words"
          hint={
            photoUrl ? "Your first photo is the cover" : "Art shows until your venue has photos"
          }
          className="flex-1"
        />
      </View>
      <ControlledChoiceField control={control} name="kind" label="Kind" options={EVENT_KINDS} />
      <ControlledFormField
        control={control}
        name="performer"
        label="Performer"
        optional
        autoCapitalize="words"
        autoCorrect={false}
      />
      <EventTimesField form={form} />
      {children}
      <ControlledFormField
        control={control}
        name="description"
        label="Description"
        multiline
        maxCount={MAX_DESCRIPTION_LENGTH}
      />
      <EventOffersField control={control} />
    </>
  );
}
