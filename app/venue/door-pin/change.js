import { useRouter } from "expo-router";

import PinFormScreen from "../../../components/door/PinFormScreen";
import { useGoBack } from "../../../components/ui/navigation";

export default function ChangeDoorPinRoute() {
  const router = useRouter();
  const goBack = useGoBack("/venue/door-pin");
  return (
    <PinFormScreen
      headerTitle="Change PIN"
      onSaved={goBack}
      onForgotPin={() => router.replace("/venue/door-pin/reset")}
    />
  );
}
