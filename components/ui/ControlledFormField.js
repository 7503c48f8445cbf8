import { useController } from "react-hook-form";

import FormField from "./FormField";

/** A FormField bound to the react-hook-form field `name`. */
export default function ControlledFormField({ control, name, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <FormField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
