import { ACCOUNT_OFFLINE_OPTIONS } from "./queryClient";

/** The query options of a keyset-paged list whose `data` is the flat array of its items. */
export const PAGED_LIST_OPTIONS = {
  ...ACCOUNT_OFFLINE_OPTIONS,
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  select: (data) => data.pages.flatMap((page) => page.items),
};

/**
 * Refetches the matching queries. Invalidation alone would reuse a first fetch that is still in
 * flight, whose response may predate the change.
 */
export async function refreshQueries(queryClient, filters) {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
