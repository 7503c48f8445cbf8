import EmptyLayout from "../ui/EmptyLayout";
import { POSTERS } from "./posters";

const COVER_INDEXES = [5, 0, 14];

/** The empty state of a listing. With one kind selected, it shows that kind's posters. */
export default function EmptyListings({
  kinds,
  title = "Nothing listed for this slot yet.",
  ...layoutProps
}) {
  const covers =
    kinds.length === 1 ? COVER_INDEXES.map((index) => POSTERS[kinds[0]][index]) : undefined;
  return <EmptyLayout covers={covers} title={title} {...layoutProps} />;
}
