import { showSnackbar } from "../ui/snackbar";
import NoticeBanner from "../ui/NoticeBanner";

/** @type {Partial<Record<import("../../lib/domain/locationStatus").LocationStatus, object>>} */
const NOTICES = {
  undetermined: {
    title: "See what's near you",
    message: "Your location sorts nights by distance. It's never sent to us.",
    actionLabel: "Continue",
  },
  denied: {
    title: "Location is off",
    message: "Showing all of Dubai. Turn it on to see what's near you.",
    actionLabel: "Turn on",
  },
  blocked: {
    title: "Location is off",
    message: "Showing all of Dubai. You can allow it in Settings.",
    actionLabel: "Settings",
  },
  servicesOff: {
    title: "Location services are off",
    message: "Showing all of Dubai. Turn them on in Settings.",
    actionLabel: "Settings",
  },
  unavailable: {
    title: "We can't find you",
    message: "Showing all of Dubai. The signal can be weak indoors.",
    actionLabel: "Retry",
  },
  approximate: {
    title: "Approximate location",
    message: "Distances are rough until you allow precise location.",
    actionLabel: "Settings",
  },
  farAway: {
    title: "You're not in Dubai right now",
    message: "Showing the whole city.",
    icon: "airplane-outline",
  },
};

export function hasLocationNotice(status) {
  return status in NOTICES;
}

/** Takes the next step for `location.status`, and reports a system call that fails. */
function resolveLocationStatus(location) {
  location
    .resolveStatus()
    .catch(() => showSnackbar("We couldn't open Settings.", { tone: "negative" }));
}

/** Says why the user's position is missing or rough, and offers the step that fixes it. */
export default function LocationNotice({ location, ...bannerProps }) {
  if (!hasLocationNotice(location.status)) return null;
  return (
    <NoticeBanner
      tone="warning"
      icon="navigate-outline"
      onAction={() => resolveLocationStatus(location)}
      {...NOTICES[location.status]}
      {...bannerProps}
    />
  );
}
