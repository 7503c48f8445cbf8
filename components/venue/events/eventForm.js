import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";

import { createEventFormSchema } from "../../../lib/domain/eventForm";
import { useNow } from "../../../lib/hooks/clock";

/** storedEndsAt is the end of a published event, which may stay in the past. */
export function useEventForm(defaultValues, storedEndsAt) {
  const now = useNow();
  const schema = createEventFormSchema({ now, storedEndsAt });
  return useForm({ defaultValues, resolver: standardSchemaResolver(schema) });
}
