import { httpClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */
/** @typedef {Schemas["PlanResponse"]} Plan */

/**
 * @param {{ status: Schemas["PlanStatus"], cursor: string | null }} params
 * @returns {Promise<{ items: Plan[], nextCursor: string | null }>}
 */
export async function fetchPlans(params) {
  const response = await httpClient.get("/plans", { params });
  return response.data;
}

/** @returns {Promise<Plan>} */
export async function fetchPlan(token) {
  const response = await httpClient.get(`/plans/${encodeURIComponent(token)}`);
  return response.data;
}

/**
 * @param {Schemas["PlanCreate"]} request
 * @returns {Promise<Plan>}
 */
export async function createPlan(request) {
  const response = await httpClient.post("/plans", request);
  return response.data;
}

/** @returns {Promise<Plan>} */
export async function renamePlan({ token, title }) {
  const response = await httpClient.patch(`/plans/${token}`, { title });
  return response.data;
}

/** @returns {Promise<Plan>} */
export async function addPlanOption({ token, eventId }) {
  const response = await httpClient.post(`/plans/${token}/options`, { eventId });
  return response.data;
}

/** @returns {Promise<Plan>} */
export async function removePlanOption({ token, optionId }) {
  const response = await httpClient.delete(`/plans/${token}/options/${optionId}`);
  return response.data;
}

/** @returns {Promise<Plan>} */
export async function joinPlan({ token }) {
  const response = await httpClient.post(`/plans/${token}/members`);
  return response.data;
}

export async function leavePlan({ token }) {
  await httpClient.delete(`/plans/${token}/members/me`);
}

/** @returns {Promise<Plan>} */
export async function castPlanVote({ token, optionId }) {
  const response = await httpClient.post(`/plans/${token}/vote`, { optionId });
  return response.data;
}

/** @returns {Promise<Plan>} */
export async function closePlan({ token, winnerEventId }) {
  const response = await httpClient.post(`/plans/${token}/close`, { winnerEventId });
  return response.data;
}

/** @returns {Promise<Plan>} */
export async function linkPlanBooking({ token, bookingId }) {
  const response = await httpClient.put(`/plans/${encodeURIComponent(token)}/booking`, {
    bookingId,
  });
  return response.data;
}
