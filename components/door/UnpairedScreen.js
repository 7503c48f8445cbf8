import { useRouter } from "expo-router";
import { ScrollView } from "react-native";

import { useAdapters } from "../../lib/hooks/adapters";
import { leaveDoorMode } from "../../lib/hooks/doorSession";
import { useDoorStore } from "../../lib/session/door";
import EmptyLayout from "../ui/EmptyLayout";
import { useGoBack } from "../ui/navigation";
import Screen from "../ui/Screen";

/** Without a pairing no PIN can be checked, so leaving needs none. */
export default function UnpairedScreen() {
  const { secureStore } = useAdapters();
  const isDoorMode = useDoorStore((state) => state.doorToken !== null);
  const router = useRouter();
  const goBack = useGoBack();

  async function leave() {
    await leaveDoorMode(secureStore);
    router.replace("/");
  }

  return (
    <Screen edges={["top", "bottom"]}>
      <ScrollView contentContainerClassName="grow">
        <EmptyLayout
          title="This device isn’t paired"
          message="A manager can pair it with the Door mode button on the venue’s dashboard."
          actionLabel={isDoorMode ? "Leave door mode" : "Go back"}
          onAction={isDoorMode ? leave : goBack}
        />
      </ScrollView>
    </Screen>
  );
}
