import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useRef } from "react";
import { useForm, useWatch } from "react-hook-form";

import { getFieldErrors, isTransientError } from "../../lib/api/errors";
import { getNow } from "../../lib/api/serverClock";
import {
  buildBookingRequest,
  createBookingSchema,
  MAX_NOTE_LENGTH,
  MAX_PARTY_SIZE,
  MIN_PARTY_SIZE,
} from "../../lib/domain/bookingForm";
import {
  getDefaultNight,
  getDefaultTime,
  selectEventForNight,
  selectTimeForNight,
} from "../../lib/domain/bookingTimes";
import { useCreateBookingMutation } from "../../lib/hooks/bookings";
import { useNow } from "../../lib/hooks/clock";
import ActionButton from "../ui/ActionButton";
import ActionFooter from "../ui/ActionFooter";
import ControlledFormField from "../ui/ControlledFormField";
import FormScreen from "../ui/FormScreen";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import Stepper from "../ui/Stepper";
import { useUnsavedChangesGuard } from "../ui/unsavedChanges";
import BookingFormHeading from "./BookingFormHeading";
import NightStrip from "./NightStrip";
import RepeatRequestSheet from "./RepeatRequestSheet";
import TimeGrid from "./TimeGrid";

const resolver = standardSchemaResolver(createBookingSchema(getNow));

function getDefaultValues({ event, partySize, now }) {
  const night = getDefaultNight({ event, now });
  return { night, time: getDefaultTime({ event, night, now }), partySize, note: "" };
}

export default function BookingForm({
  header,
  venue,
  linkedEvent,
  venueEvents,
  initialPartySize,
  isForPlan,
  onBooked,
}) {
  const now = useNow();
  const scrollRef = useRef(null);
  const mutation = useCreateBookingMutation();
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    resolver,
    mode: "onChange",
    defaultValues: getDefaultValues({ event: linkedEvent, partySize: initialPartySize, now }),
  });
  const [night, time, partySize] = useWatch({ control, name: ["night", "time", "partySize"] });
  const hasNote = useWatch({ control, name: "note", compute: (note) => note.trim() !== "" });
  const { guardSheet, allowLeaving } = useUnsavedChangesGuard(hasNote);
  const getEvent = (eventNight) =>
    selectEventForNight({ event: linkedEvent, venueEvents, night: eventNight });
  const event = getEvent(night);

  function leaveWithBooking(booking) {
    allowLeaving();
    onBooked(booking);
  }

  const callbacks = {
    onSuccess({ booking }) {
      if (booking) leaveWithBooking(booking);
    },
    onError(error) {
      const fields = getFieldErrors(error);
      if (fields.time ?? fields.date) setError("time", { message: fields.time ?? fields.date });
      if (fields.note) setError("note", { message: fields.note });
    },
  };

  function sendRequest(values) {
    const request = buildBookingRequest(values, { venueId: venue.id, event });
    mutation.mutate({ request, night: values.night }, callbacks);
  }

  function submitForm() {
    // An invalid note takes the focus by itself; the time grid has no input to focus.
    handleSubmit(sendRequest, (errors) => errors.time && scrollRef.current?.scrollTo({ y: 0 }))();
  }

  function selectTime(selectedTime) {
    setValue("time", selectedTime, { shouldValidate: true });
  }

  function selectNight(selectedNight) {
    setValue("night", selectedNight);
    selectTime(
      selectTimeForNight({ time, event: getEvent(selectedNight), night: selectedNight, now }),
    );
  }

  const footer = (
    <ActionFooter
      caption={`Free to book. ${venue.name} confirms in the app.`}
      notice={
        <RequestFailedNotice
          error={mutation.error}
          onRetry={isTransientError(mutation.error) ? submitForm : undefined}
        />
      }
    >
      <ActionButton
        label={`Request a table for ${partySize} at ${time}`}
        busy={mutation.isPending || Boolean(mutation.data?.booking)}
        onPress={submitForm}
      />
    </ActionFooter>
  );

  return (
    <FormScreen header={header} footer={footer} scrollRef={scrollRef}>
      <BookingFormHeading venue={venue} event={event} night={night} />
      <NightStrip value={night} onChange={selectNight} now={now} />
      <TimeGrid
        value={time}
        onChange={selectTime}
        error={formState.errors.time?.message}
        event={event}
        night={night}
        now={now}
      />
      <Stepper
        label="Party size"
        hint={`Up to ${MAX_PARTY_SIZE} guests`}
        value={partySize}
        min={MIN_PARTY_SIZE}
        max={MAX_PARTY_SIZE}
        onChange={(value) => setValue("partySize", value)}
      />
      <ControlledFormField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="An occasion, a favourite spot, access needs"
        maxCount={MAX_NOTE_LENGTH}
        multiline
      />
      <RepeatRequestSheet
        existingBooking={mutation.data?.existingBooking}
        onConfirm={() =>
          mutation.mutate({ ...mutation.variables, isRepeatConfirmed: true }, callbacks)
        }
        onUseForPlan={isForPlan ? leaveWithBooking : undefined}
        onClose={mutation.reset}
      />
      {guardSheet}
    </FormScreen>
  );
}
