import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";

import ConfirmationSheet from "./ConfirmationSheet";

/**
 * Asks before any navigation removes the screen while `isDirty`. Render `guardSheet`, and call
 * `allowLeaving` before navigating after a save.
 */
export function useUnsavedChangesGuard(isDirty) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  // Dispatching an intercepted action again does not trigger this callback a second time.
  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const guardSheet = (
    <ConfirmationSheet
      visible={blockedAction !== null}
      title="Discard your changes?"
      message="What you’ve entered hasn’t been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      destructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { guardSheet, allowLeaving };
}
