import { ScrollView, View } from "react-native";

import { useAnnouncement } from "../ui/announcement";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Screen from "../ui/Screen";
import SunsetIllustration from "./SunsetIllustration";

const TITLE = "Sahra is for guests aged 21 and over";

export default function UnderAgeScreen() {
  useAnnouncement(TITLE);

  return (
    <Screen edges={["bottom"]}>
      <ScrollView bounces={false} contentContainerClassName="grow">
        <SunsetIllustration label="21+" />
        <View className="grow-[6] items-center gap-3 px-5 pb-6 pt-14">
          <AppText role="heading" variant="display" className="max-w-[320px] text-center">
            {TITLE}
          </AppText>
          <AppText color="foregroundMuted" className="text-center">
            We can’t let you in just yet.{"\n"}Come back when you turn 21.
          </AppText>
        </View>
        <View className="flex-row items-center justify-center gap-2 px-5 pb-5">
          <Icon name="shield-checkmark-outline" size={16} color="foregroundSubtle" />
          <AppText variant="detail" color="foregroundSubtle" className="shrink">
            We haven’t kept your date of birth.
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}
