import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";

import { MAX_REASON_LENGTH, reasonSchema } from "../../lib/domain/bookingForm";
import Chip from "../ui/Chip";
import ConfirmationSheet from "../ui/ConfirmationSheet";
import ControlledFormField from "../ui/ControlledFormField";

const resolver = standardSchemaResolver(reasonSchema);

/** A ConfirmationSheet with an optional reason, typed or chosen from `suggestions`. */
export default function ReasonSheet({ suggestions, onConfirm, ...sheetProps }) {
  const { control, handleSubmit, setValue } = useForm({
    resolver,
    mode: "onChange",
    defaultValues: { reason: "" },
  });
  const reason = useWatch({ control, name: "reason" });
  const submitReason = handleSubmit((values) => onConfirm(values.reason));

  return (
    <ConfirmationSheet destructive onConfirm={() => submitReason()} {...sheetProps}>
      <View role="radiogroup" aria-label="Suggested reasons" className="flex-row flex-wrap gap-x-2">
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            role="radio"
            label={suggestion}
            selected={suggestion === reason}
            onPress={() => setValue("reason", suggestion, { shouldValidate: true })}
          />
        ))}
      </View>
      <ControlledFormField
        control={control}
        name="reason"
        label="Reason (optional)"
        maxCount={MAX_REASON_LENGTH}
        multiline
      />
    </ConfirmationSheet>
  );
}
