import { getErrorMessage, isNetworkError } from "../../lib/api/errors";
import { useAnnouncement } from "./announcement";
import NoticeBanner from "./NoticeBanner";

/** The reason that a request failed, beside whatever failed. Renders nothing without `error`. */
export default function RequestFailedNotice({ error, onRetry, ...bannerProps }) {
  const message = error ? getErrorMessage(error) : null;
  useAnnouncement(message);
  if (!error) return null;

  return (
    <NoticeBanner
      tone="negative"
      icon={isNetworkError(error) ? "cloud-offline-outline" : undefined}
      title={message}
      actionLabel={onRetry && "Retry"}
      onAction={() => onRetry()}
      {...bannerProps}
    />
  );
}
