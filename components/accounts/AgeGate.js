import { useAgeStore } from "../../lib/session/age";
import AgeGateScreen from "./AgeGateScreen";
import UnderAgeScreen from "./UnderAgeScreen";

/**
 * Mounts children only once the gate is passed. Around the root navigator this keeps every route
 * from rendering, while the router keeps the link that opened the app and shows it afterwards.
 */
export default function AgeGate({ children }) {
  const { ageConfirmedAt, isBlocked } = useAgeStore();

  if (isBlocked) return <UnderAgeScreen />;
  return ageConfirmedAt === null ? <AgeGateScreen /> : children;
}
