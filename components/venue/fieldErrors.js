import { getFieldErrors } from "../../lib/api/errors";

/** Shows each of the refusal's messages beside the form's field of the same name. */
export function showFieldErrors(form, error) {
  for (const [name, message] of Object.entries(getFieldErrors(error))) {
    if (name in form.getValues()) form.setError(name, { message });
  }
}
