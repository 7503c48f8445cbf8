import { useEffect, useRef } from "react";

import { isBookingOpen } from "../../lib/domain/bookingStatus";
import { useBookingQuery } from "../../lib/hooks/bookings";
import { useOfferPrefetch } from "../../lib/hooks/offerSecrets";
import { playSuccessHaptic } from "../../lib/theme/haptics";
import NotificationPermissionPrompt from "../notifications/NotificationPermissionPrompt";
import BookingScreenLayout from "./BookingScreenLayout";
import GuestBookingActions from "./GuestBookingActions";

function useConfirmationHaptic(status) {
  const previousStatus = useRef(status);
  useEffect(() => {
    if (previousStatus.current === "requested" && status === "confirmed") playSuccessHaptic();
    previousStatus.current = status;
  }, [status]);
}

export default function GuestBookingScreen({ bookingId }) {
  const query = useBookingQuery(bookingId, "guest");
  const prefetchOffers = useOfferPrefetch();
  const { eventId, venueId, status } = query.data ?? {};
  const isOpen = isBookingOpen({ status });
  useConfirmationHaptic(status);

  // The night's offer codes then work at the venue without a signal.
  useEffect(() => {
    if (isOpen) prefetchOffers({ eventId, venueId });
  }, [isOpen, eventId, venueId, prefetchOffers]);

  return (
    <>
      <BookingScreenLayout query={query} side="guest" Actions={GuestBookingActions} />
      {isOpen && <NotificationPermissionPrompt audience="guest" />}
    </>
  );
}
