export function buildNotification(overrides) {
  return {
    id: "notification-1",
    kind: "booking_status",
    channel: "booking",
    title: "Copper Heron confirmed your table",
    body: "Table for 4, Fri 15 Jan, 22:30",
    url: "/booking/booking-1",
    bookingId: "booking-1",
    createdAt: "2027-01-15T17:34:00Z",
    ...overrides,
  };
}
