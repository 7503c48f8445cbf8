import { useState } from "react";

import { formatCount } from "../../lib/domain/text";
import { useDoorQueue } from "../../lib/hooks/doorQueue";
import NoticeBanner from "../ui/NoticeBanner";
import QueueSheet from "./QueueSheet";

function describeQueue(waitingCount, results) {
  const rejectedCount = results.filter((result) => result.status === "rejected").length;
  const rejectedText = rejectedCount > 0 ? `${rejectedCount} refused` : undefined;
  if (waitingCount > 0) {
    return {
      tone: "warning",
      icon: "cloud-offline-outline",
      title: `${waitingCount} waiting to sync`,
      message: rejectedText,
    };
  }
  const syncedText = `${formatCount(results.length, "item")} synced`;
  return rejectedText
    ? { tone: "negative", title: rejectedText, message: `Of ${syncedText}` }
    : { tone: "positive", title: syncedText };
}

/** Counts the items that wait for a connection, then reports their results until cleared. */
export default function QueueNotice({ className }) {
  const { deferredItems, results } = useDoorQueue();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      {deferredItems.length + results.length > 0 && (
        <NoticeBanner
          {...describeQueue(deferredItems.length, results)}
          className={className}
          actionLabel="Review"
          onAction={() => setIsSheetVisible(true)}
        />
      )}
      <QueueSheet
        visible={isSheetVisible}
        deferredItems={deferredItems}
        results={results}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
