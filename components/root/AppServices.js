import { useRealtimeConnection } from "../../lib/hooks/realtime";

/** Runs the work that belongs to no screen. Mounted once the stored session is restored. */
export default function AppServices() {
  useRealtimeConnection();
  return null;
}
