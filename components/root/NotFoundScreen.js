import { router } from "expo-router";

import EmptyLayout from "../ui/EmptyLayout";
import Screen from "../ui/Screen";

export default function NotFoundScreen() {
  return (
    <Screen edges={["top", "bottom"]}>
      <EmptyLayout
        title="We can’t find that page"
        message="The link may be old or incomplete."
        actionLabel="See what’s on tonight"
        onAction={() => router.dismissTo("/")}
      />
    </Screen>
  );
}
