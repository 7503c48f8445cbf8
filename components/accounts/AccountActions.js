import { useState } from "react";

import { useDeleteAccountMutation, useProfileQuery } from "../../lib/hooks/account";
import { useSignOutMutation } from "../../lib/hooks/signOut";
import { useIsSignedIn } from "../../lib/session/account";
import AppText from "../ui/AppText";
import ConfirmationSheet from "../ui/ConfirmationSheet";
import SettingsGroup from "../ui/SettingsGroup";
import SettingsRow from "../ui/SettingsRow";
import { showSnackbar } from "../ui/snackbar";

const DELETION_MESSAGE =
  "We’ll erase your profile, messages and savings within 30 days. Venues keep a count of bookings, without your name. You can’t undo this.";
const GUEST_CONSEQUENCE = "Your open bookings are cancelled and your plans close straight away.";
const MANAGER_CONSEQUENCE = "You’ll also lose access to your venues and their paired door phones.";

/** Sign out and Delete my data. Deletion waits until a manager has passed the second factor. */
export default function AccountActions() {
  const isSignedIn = useIsSignedIn();
  const isManager = useProfileQuery().data?.role === "manager";
  const signOutMutation = useSignOutMutation();
  const deleteMutation = useDeleteAccountMutation(() =>
    showSnackbar("Your account is closed. We’ll erase your data within 30 days."),
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function signOut() {
    signOutMutation.mutateAsync().then(
      () => showSnackbar("You’re signed out."),
      () => showSnackbar("We couldn’t finish signing you out. Try again.", { tone: "negative" }),
    );
  }

  function openConfirmation() {
    deleteMutation.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <SettingsGroup>
        <SettingsRow icon="log-out-outline" label="Sign out" chevron={false} onPress={signOut} />
        {isSignedIn && (
          <SettingsRow
            destructive
            icon="trash-outline"
            label="Delete my data"
            onPress={openConfirmation}
          />
        )}
      </SettingsGroup>
      <ConfirmationSheet
        destructive
        visible={isConfirming}
        title="Delete your data?"
        message={DELETION_MESSAGE}
        confirmLabel="Delete my data"
        confirmIcon="trash-outline"
        cancelLabel="Keep my account"
        busy={deleteMutation.isPending}
        error={deleteMutation.error}
        onConfirm={() => deleteMutation.mutate()}
        onClose={() => setIsConfirming(false)}
      >
        <AppText color="foregroundMuted">
          {isManager ? `${GUEST_CONSEQUENCE} ${MANAGER_CONSEQUENCE}` : GUEST_CONSEQUENCE}
        </AppText>
      </ConfirmationSheet>
    </>
  );
}
