import { useController } from "react-hook-form";

import ChoiceField from "./ChoiceField";

/** A ChoiceField bound to the react-hook-form field `name`. */
export default function ControlledChoiceField({ control, name, ...fieldProps }) {
  const { value, onChange } = useController({ control, name }).field;
  return <ChoiceField value={value} onChange={onChange} {...fieldProps} />;
}
