import { formatRecentTime } from "./dubaiTime";

/** The reason for a QR that holds no offer code. It is decided on the phone, without a request. */
export const FOREIGN_QR_REASON = "foreign_qr";

const REJECTIONS = {
  already_used: { title: "Already used", advice: "This code has been redeemed." },
  ambiguous_code: { title: "Scan instead", advice: "Two guests have this code. Scan the QR." },
  expired: { title: "Code expired", advice: "Ask for the code that’s on their screen now." },
  wrong_venue: { title: "Wrong venue", advice: "This offer belongs to another venue." },
  offer_not_valid: { title: "Offer not valid", advice: "It isn’t running at this time." },
  limit_reached: { title: "Limit reached", advice: "This guest has used it up for the night." },
  not_recognized: { title: "Not recognised", advice: "Check the code, or scan the guest’s QR." },
  [FOREIGN_QR_REASON]: {
    title: "Not a Sahra code",
    advice: "Ask the guest to open the offer in Sahra.",
  },
};

function describeRejection({ reason, detail, previouslyRedeemedAt }, now) {
  const { title, advice } = REJECTIONS[reason] ?? { title: "Not checked", advice: detail };
  if (!previouslyRedeemedAt) return { title, message: advice };

  const time = formatRecentTime(previouslyRedeemedAt, now);
  const message = reason === "already_used" ? `Redeemed at ${time}.` : `${advice} Last at ${time}.`;
  return { title, message };
}

/**
 * Returns the title and message that staff read for a scan. Without a reason, a rejection shows
 * the server's `detail`.
 */
export function describeScanResult(result, now) {
  if (result.status === "confirmed") return { title: "Valid –", message: result.offerTerms };
  if (result.status === "rejected") return describeRejection(result, now);
  return {
    title: "Saved, not checked yet",
    message: "We’ll check it as soon as this phone is back online.",
  };
}
