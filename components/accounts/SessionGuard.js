import { useSessionGuard } from "../../lib/hooks/sessionGuard";

/** A component of its own, so that route changes do not render the root navigator again. */
export default function SessionGuard() {
  useSessionGuard();
  return null;
}
