import { useIsOnline } from "../../lib/hooks/network";
import { useRealtimeStatus } from "../../lib/hooks/realtime";
import { verifyRealtimeConnection } from "../../lib/realtime/client";
import LastUpdatedNotice from "../ui/LastUpdatedNotice";
import NoticeBanner from "../ui/NoticeBanner";

/** LastUpdatedNotice for a query that frames keep current. It also reports a dropped WebSocket. */
export default function LiveQueryNotice({ query, className, ...noticeProps }) {
  const isOnline = useIsOnline();
  const isReconnecting = useRealtimeStatus() === "reconnecting";

  if (!isReconnecting || !isOnline || query.isError) {
    return <LastUpdatedNotice query={query} className={className} {...noticeProps} />;
  }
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
