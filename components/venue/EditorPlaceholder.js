import { View } from "react-native";

import { isTransientError } from "../../lib/api/errors";
import RequestFailedLayout from "../ui/RequestFailedLayout";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";

/** Shown while the query for an editor's record is loading or has failed. */
export default function EditorPlaceholder({ title, query }) {
  const onRetry = isTransientError(query.error) ? query.refetch : undefined;
  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader title={title} leading="close" fallbackHref="/venue/events" />
      {query.isError ? (
        <RequestFailedLayout error={query.error} onRetry={onRetry} />
      ) : (
        <SkeletonGroup>
          {[0, 1, 2, 3].map((index) => (
            <View key={index} className="gap-2 px-5 py-2.5">
              <SkeletonBlock className="h-4 w-24 rounded-corner7" />
              <SkeletonBlock className="h-13 rounded-corner14" />
            </View>
          ))}
        </SkeletonGroup>
      )}
    </Screen>
  );
}
