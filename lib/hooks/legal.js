import { useQuery } from "@tanstack/react-query";

import { fetchLegalDocument } from "../api/legal";
import { PUBLIC_OFFLINE_OPTIONS } from "./queryClient";

export function useLegalDocumentQuery(name) {
  return useQuery({
    ...PUBLIC_OFFLINE_OPTIONS,
    queryKey: ["legalDocument", name],
    queryFn: () => fetchLegalDocument(name),
  });
}
