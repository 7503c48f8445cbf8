import { httpClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/**
 * @param {Schemas["LegalDocumentName"]} name
 * @returns {Promise<Schemas["LegalDocument"]>}
 */
export async function fetchLegalDocument(name) {
  const response = await httpClient.get(`/legal-documents/${name}`);
  return response.data;
}
