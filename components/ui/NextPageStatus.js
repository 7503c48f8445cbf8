import ActionButton from "./ActionButton";
import RequestFailedNotice from "./RequestFailedNotice";

/** For onEndReached. It leaves a running refetch alone, and a failed page to its Retry button. */
export function fetchNextPageIfIdle(query) {
  if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
}

/** The end of a paged list: a button for the next page, or the reason that it failed. */
export default function NextPageStatus({ query, label }) {
  if (!query.hasNextPage) return null;
  if (query.isFetchNextPageError) {
    return (
      <RequestFailedNotice
        error={query.error}
        busy={query.isFetching}
        onRetry={query.fetchNextPage}
      />
    );
  }
  return (
    <ActionButton
      compact
      variant="tonal"
      label={label}
      busy={query.isFetchingNextPage}
      className="self-center"
      onPress={() => query.fetchNextPage()}
    />
  );
}
