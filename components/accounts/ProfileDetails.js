import { View } from "react-native";

import { getErrorMessage } from "../../lib/api/errors";
import {
  usePendingProfileChanges,
  useProfileQuery,
  useUpdateProfileMutation,
} from "../../lib/hooks/account";
import NotificationSettings from "../notifications/NotificationSettings";
import LastUpdatedNotice from "../ui/LastUpdatedNotice";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";
import { showSnackbar } from "../ui/snackbar";
import ProfileIdentity from "./ProfileIdentity";

function ProfileSkeleton() {
  return (
    <SkeletonGroup label="Loading your profile">
      <View className="flex-row items-center gap-3.5">
        <SkeletonBlock className="h-14 w-14 rounded-cornerFull" />
        <View className="gap-2">
          <SkeletonBlock className="h-5 w-36 rounded-corner7" />
          <SkeletonBlock className="h-3.5 w-44 rounded-corner7" />
        </View>
      </View>
      <SkeletonBlock className="mt-6 h-4 w-24 rounded-corner7" />
      <SkeletonBlock className="mt-2.5 h-[170px] rounded-corner20" />
    </SkeletonGroup>
  );
}

function showSaveError(error) {
  showSnackbar(`Not saved. ${getErrorMessage(error)}`, { tone: "negative" });
}

/** The signed-in guest's name and notification settings. */
export default function ProfileDetails() {
  const query = useProfileQuery();
  const updateMutation = useUpdateProfileMutation();
  const pendingChanges = usePendingProfileChanges();

  if (query.isPending) return <ProfileSkeleton />;
  if (!query.data) return <RequestFailedNotice error={query.error} onRetry={query.refetch} />;

  return (
    <>
      <LastUpdatedNotice query={query} />
      <ProfileIdentity profile={query.data} />
      <NotificationSettings
        profile={{ ...query.data, ...pendingChanges }}
        onChange={(changes) => updateMutation.mutateAsync(changes).catch(showSaveError)}
      />
    </>
  );
}
