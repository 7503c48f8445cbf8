import { useRealtimeStatus } from "../../lib/hooks/realtime";
import { verifyRealtimeConnection } from "../../lib/realtime/client";
import NoticeBanner from "../ui/NoticeBanner";

/** Shown on live screens while the WebSocket is down. */
export default function ReconnectNotice({ className }) {
  const status = useRealtimeStatus();
  if (status !== "reconnecting") return null;

  return (
    <NoticeBanner
      className={className}
      icon="sync-outline"
      title="Reconnecting"
      message="Live updates are paused."
      actionLabel="Retry"
      onAction={verifyRealtimeConnection}
    />
  );
}
