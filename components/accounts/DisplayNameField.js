import ControlledFormField from "../ui/ControlledFormField";

export default function DisplayNameField(fieldProps) {
  return (
    <ControlledFormField
      autoFocus
      name="displayName"
      label="Name"
      hint="Venues see this on your bookings."
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
