/**
 * Notification channels by the name that the server sends. Android fixes a channel's sound when
 * the channel is created, so a new sound needs a new id. app.config.js bundles soundFile.
 */
export const NOTIFICATION_CHANNELS = {
  booking: {
    id: "booking_v1",
    name: "Bookings",
    description: "Table requests, confirmations, messages and reminders",
    soundFile: "booking_alert.wav",
    isUrgent: true,
  },
  default: {
    id: "default_v1",
    name: "Plans",
    description: "The result of a plan you voted on",
    soundFile: null,
    isUrgent: false,
  },
};

export function getChannel(channelName) {
  return NOTIFICATION_CHANNELS[channelName] ?? NOTIFICATION_CHANNELS.default;
}
