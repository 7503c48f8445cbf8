import { useEffect, useRef, useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { applyBackspace, applyDateInput, DATE_PART_NAMES } from "../../lib/domain/dateEntry";
import FieldMessage from "../ui/FieldMessage";
import DatePartField from "./DatePartField";

const PART_PROPS = {
  day: { label: "Day", placeholder: "DD", textContentType: "birthdateDay", flex: 2 },
  month: { label: "Month", placeholder: "MM", textContentType: "birthdateMonth", flex: 2 },
  year: { label: "Year", placeholder: "YYYY", textContentType: "birthdateYear", flex: 3 },
};

/** Day, month and year, bound to the `birthDate` field of a react-hook-form `form`. */
export default function BirthDateFields({ form, hint, onSubmit }) {
  const { field, fieldState } = useController({ control: form.control, name: "birthDate" });
  const inputRefs = useRef({});
  const [focusRequest, setFocusRequest] = useState(null);
  const invalidPart = DATE_PART_NAMES.find((partName) => fieldState.error?.[partName]);
  const errorMessage = fieldState.error?.[invalidPart]?.message;

  // Focus moves after the render, so that selectTextOnFocus reflects the field's new value.
  useEffect(() => {
    inputRefs.current[focusRequest?.partName]?.focus();
  }, [focusRequest]);

  useEffect(() => {
    inputRefs.current[invalidPart]?.focus();
  }, [invalidPart]);

  function applyEdit(partName, { parts, focusedPart }) {
    form.clearErrors("birthDate");
    field.onChange(parts);
    if (focusedPart !== partName) setFocusRequest({ partName: focusedPart });
  }

  function handleKeyPress(partName, event) {
    if (event.nativeEvent.key !== "Backspace" || field.value[partName] !== "") return;
    event.preventDefault();
    applyEdit(partName, applyBackspace(field.value, partName));
  }

  return (
    <View role="group" aria-label="Date of birth" className="gap-2">
      <View className="flex-row gap-2.5">
        {DATE_PART_NAMES.map((partName) => (
          <DatePartField
            key={partName}
            {...PART_PROPS[partName]}
            ref={(input) => {
              inputRefs.current[partName] = input;
            }}
            value={field.value[partName]}
            error={partName === invalidPart ? errorMessage : undefined}
            onChangeText={(text) =>
              applyEdit(partName, applyDateInput(field.value, partName, text))
            }
            onKeyPress={(event) => handleKeyPress(partName, event)}
            onSubmitEditing={onSubmit}
          />
        ))}
      </View>
      <FieldMessage error={errorMessage} hint={hint} />
    </View>
  );
}
