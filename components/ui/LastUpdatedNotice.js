import { isNetworkError } from "../../lib/api/errors";
import { toServerTime } from "../../lib/api/serverClock";
import { formatRecentTime } from "../../lib/domain/dubaiTime";
import { useNow } from "../../lib/hooks/clock";
import { useIsOnline } from "../../lib/hooks/network";
import NoticeBanner from "./NoticeBanner";

/** Shown over cached data while the phone is offline or the last refetch of `query` failed. */
export default function LastUpdatedNotice({ query, ...bannerProps }) {
  const isOnline = useIsOnline();
  const now = useNow();
  // NextPageStatus reports a failed page.
  const hasRefetchFailed = query.isError && !query.isFetchNextPageError;
  if (query.data === undefined || (isOnline && !hasRefetchFailed)) return null;

  const isOffline = !isOnline || isNetworkError(query.error);
  return (
    <NoticeBanner
      tone="warning"
      icon={isOffline ? "cloud-offline-outline" : "warning-outline"}
      title={isOffline ? "You're offline" : "Couldn't refresh"}
      message={`Last updated ${formatRecentTime(toServerTime(query.dataUpdatedAt), now)}`}
      actionLabel="Retry"
      busy={query.isFetching}
      onAction={() => query.refetch()}
      {...bannerProps}
    />
  );
}
