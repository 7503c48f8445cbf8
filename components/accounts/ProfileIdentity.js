import { useState } from "react";
import { View } from "react-native";

import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import IconButton from "../ui/IconButton";
import EditNameSheet from "./EditNameSheet";

export default function ProfileIdentity({ profile }) {
  const [isEditing, setIsEditing] = useState(false);

  return (
    <View className="flex-row items-center gap-3.5">
      <Avatar name={profile.displayName} />
      <View accessible className="flex-1">
        <AppText variant="section" weight={700} numberOfLines={2}>
          {profile.displayName}
        </AppText>
        <AppText variant="detail" color="foregroundMuted" numberOfLines={1} ellipsizeMode="middle">
          {profile.email}
        </AppText>
      </View>
      <IconButton icon="pencil" label="Edit name" onPress={() => setIsEditing(true)} />
      <EditNameSheet
        visible={isEditing}
        displayName={profile.displayName}
        onClose={() => setIsEditing(false)}
      />
    </View>
  );
}
