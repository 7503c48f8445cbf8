/** The Badge tone, text colour token and Ionicon of each display status. */
export const STATUS_APPEARANCE = {
  requested: { tone: "pending", color: "statusPending", icon: "time" },
  no_reply: { tone: "neutral", color: "foregroundMuted", icon: "hourglass" },
  confirmed: { tone: "positive", color: "statusPositive", icon: "checkmark-circle" },
  declined: { tone: "negative", color: "statusNegative", icon: "close-circle" },
  cancelled: { tone: "neutral", color: "foregroundMuted", icon: "close-circle" },
  arrived: { tone: "positive", color: "statusPositive", icon: "checkmark-done-circle" },
  no_show: { tone: "negative", color: "statusNegative", icon: "remove-circle" },
};
