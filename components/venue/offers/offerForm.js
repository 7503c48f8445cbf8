import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";

import { offerFormSchema, toOfferFormValues } from "../../../lib/domain/offerForm";

/** handleSubmit of the result yields the API's offer fields. */
export function useOfferForm(offer, schema = offerFormSchema) {
  return useForm({
    defaultValues: toOfferFormValues(offer),
    resolver: standardSchemaResolver(schema),
  });
}
