import { MAX_PLAN_TITLE_LENGTH } from "../../lib/domain/plans";
import ControlledFormField from "../ui/ControlledFormField";

export default function PlanTitleField(fieldProps) {
  return (
    <ControlledFormField
      autoFocus
      name="title"
      label="Plan name"
      placeholder="What’s the occasion?"
      hint="Anyone with the link can see this name."
      maxCount={MAX_PLAN_TITLE_LENGTH}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
