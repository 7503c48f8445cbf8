import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { Controller, useForm } from "react-hook-form";

import { toVenueFormValues, VENUE_TYPES, venueProfileSchema } from "../../../lib/domain/venues";
import { usePhotoUploads } from "../../../lib/hooks/photoUploads";
import { useCurrentVenue, useUpdateVenueMutation } from "../../../lib/hooks/venues";
import PinPicker from "../../map/PinPicker";
import ActionButton from "../../ui/ActionButton";
import ActionFooter from "../../ui/ActionFooter";
import ControlledFormField from "../../ui/ControlledFormField";
import FormScreen from "../../ui/FormScreen";
import { useGoBack } from "../../ui/navigation";
import RequestFailedNotice from "../../ui/RequestFailedNotice";
import ScreenHeader from "../../ui/ScreenHeader";
import { showSnackbar } from "../../ui/snackbar";
import { useUnsavedChangesGuard } from "../../ui/unsavedChanges";
import ControlledChoiceField from "../ControlledChoiceField";
import { showFieldErrors } from "../fieldErrors";
import PhotosField from "./PhotosField";

function VenueProfileForm({ venue }) {
  const goBack = useGoBack("/venue/settings");
  const form = useForm({
    values: toVenueFormValues(venue),
    resetOptions: { keepDirtyValues: true },
    resolver: standardSchemaResolver(venueProfileSchema),
  });
  const { control, formState } = form;
  // keepDirtyValues needs a subscription to dirtyFields.
  const isDirty = Object.keys(formState.dirtyFields).length > 0;
  const mutation = useUpdateVenueMutation(venue.id);
  const photoUploads = usePhotoUploads(venue);
  const { guardSheet, allowLeaving } = useUnsavedChangesGuard(isDirty || photoUploads.isUploading);

  function closeEditor() {
    showSnackbar("Profile saved");
    allowLeaving();
    goBack();
  }

  function saveProfile({ coordinate, ...fields }) {
    mutation.mutate(
      { ...fields, ...coordinate },
      { onSuccess: closeEditor, onError: (error) => showFieldErrors(form, error) },
    );
  }

  return (
    <FormScreen
      header={<ScreenHeader title="Profile and photos" fallbackHref="/venue/settings" />}
      footer={
        <ActionFooter notice={<RequestFailedNotice error={mutation.error} />}>
          <ActionButton
            label={photoUploads.isUploading ? "Uploading photos" : "Save profile"}
            busy={mutation.isPending}
            disabled={photoUploads.isUploading}
            onPress={form.handleSubmit(saveProfile)}
          />
        </ActionFooter>
      }
    >
      <PhotosField venue={venue} photoUploads={photoUploads} />
      <ControlledFormField control={control} name="name" label="Name" autoCapitalize="words" />
      <ControlledChoiceField control={control} name="type" label="Type" options={VENUE_TYPES} />
      <ControlledFormField
        control={control}
        name="address"
        label="Address"
        hint="Include the hotel or floor, so guests can find the door"
        autoCapitalize="words"
      />
      <ControlledFormField
        control={control}
        name="district"
        label="District"
        placeholder="Dubai Marina"
        optional
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="coordinate"
        render={({ field }) => <PinPicker value={field.value} onChange={field.onChange} />}
      />
      {guardSheet}
    </FormScreen>
  );
}

export default function VenueProfileScreen() {
  const venue = useCurrentVenue();
  return <VenueProfileForm key={venue.id} venue={venue} />;
}
