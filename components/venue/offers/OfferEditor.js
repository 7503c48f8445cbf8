import { Controller, useWatch } from "react-hook-form";
import { View } from "react-native";

import { MAX_NIGHTLY_LIMIT, MAX_TERMS_LENGTH, OFFER_KINDS } from "../../../lib/domain/offerForm";
import ActionButton from "../../ui/ActionButton";
import ActionFooter from "../../ui/ActionFooter";
import ControlledFormField from "../../ui/ControlledFormField";
import DateTimeField from "../../ui/DateTimeField";
import FormScreen from "../../ui/FormScreen";
import IconButton from "../../ui/IconButton";
import ScreenHeader from "../../ui/ScreenHeader";
import SettingsGroup from "../../ui/SettingsGroup";
import SettingsSwitchRow from "../../ui/SettingsSwitchRow";
import Stepper from "../../ui/Stepper";
import ControlledChoiceField from "../ControlledChoiceField";
import SaveFailedNotice from "../SaveFailedNotice";
import OfferPreview from "./OfferPreview";
import OfferPriceFields from "./OfferPriceFields";

function ValidityField({ control, name, label }) {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ deps: ["validFrom", "validTo"] }}
      render={({ field, fieldState }) => (
        <DateTimeField
          label={label}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
          className="min-w-40 flex-1"
        />
      )}
    />
  );
}

/** The whole screen of an offer's form. The caller stores the fields that onSave receives. */
export default function OfferEditor({
  form,
  title,
  saveLabel,
  isSaving,
  error,
  onSave,
  onDelete,
  onClose,
  children,
}) {
  const { control } = form;
  const kindValue = useWatch({ control, name: "kind" });
  const kind = OFFER_KINDS.find(({ value }) => value === kindValue);

  const deleteButton = onDelete && (
    <IconButton
      icon="trash-outline"
      color="statusNegative"
      label="Delete offer"
      onPress={onDelete}
    />
  );
  const header = (
    <ScreenHeader
      title={title}
      leading="close"
      onLeadingPress={onClose}
      fallbackHref="/venue/offer"
      trailing={deleteButton}
    />
  );
  const footer = (
    <ActionFooter
      notice={<SaveFailedNotice form={form} timeFields={["validFrom", "validTo"]} error={error} />}
    >
      <ActionButton label={saveLabel} busy={isSaving} onPress={form.handleSubmit(onSave)} />
    </ActionFooter>
  );

  return (
    <FormScreen header={header} footer={footer}>
      <OfferPreview control={control} />
      <ControlledChoiceField control={control} name="kind" label="Kind" options={OFFER_KINDS} />
      <ControlledFormField
        control={control}
        name="title"
        label="Offer title"
        placeholder={kind.exampleTitle}
      />
      <OfferPriceFields control={control} kind={kind} />
      <View className="flex-row flex-wrap gap-x-2.5 gap-y-4">
        <ValidityField control={control} name="validFrom" label="From" />
        <ValidityField control={control} name="validTo" label="Until" />
      </View>
      <Controller
        control={control}
        name="maxPerGuestPerNight"
        render={({ field }) => (
          <Stepper
            label="Uses per guest"
            hint="Each night"
            min={1}
            max={MAX_NIGHTLY_LIMIT}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <ControlledFormField
        control={control}
        name="terms"
        label="Terms"
        placeholder="What’s included, and what isn’t"
        multiline
        maxCount={MAX_TERMS_LENGTH}
      />
      <Controller
        control={control}
        name="active"
        render={({ field }) => (
          <SettingsGroup>
            <SettingsSwitchRow
              icon="pause-circle-outline"
              label="Pause this offer"
              detail="Guests can’t see or use it while it’s paused"
              value={!field.value}
              onValueChange={(isPaused) => field.onChange(!isPaused)}
            />
          </SettingsGroup>
        )}
      />
      {children}
    </FormScreen>
  );
}
