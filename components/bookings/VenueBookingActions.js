import { describeNotice, getDisplayStatus } from "../../lib/domain/bookingStatus";
import NoticeBanner from "../ui/NoticeBanner";
import NearbyGuestCount from "./NearbyGuestCount";
import RequestActions from "./RequestActions";

export default function VenueBookingActions({ booking, now }) {
  const notice = describeNotice(booking);
  return (
    <>
      {notice && (
        <NoticeBanner
          tone="warning"
          title={notice.title}
          message="We’ve told the guest. The booking stands unless they cancel."
        />
      )}
      {getDisplayStatus(booking, now) === "requested" && (
        <>
          <NearbyGuestCount booking={booking} />
          <RequestActions booking={booking} now={now} />
        </>
      )}
    </>
  );
}
