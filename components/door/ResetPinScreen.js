import { useState } from "react";

import SecondFactorStep from "../accounts/SecondFactorStep";
import FormScreen from "../ui/FormScreen";
import NoticeBanner from "../ui/NoticeBanner";
import ScreenHeader from "../ui/ScreenHeader";
import PinFormScreen from "./PinFormScreen";

/** "Forgot PIN": the form opens only after a second factor passed for this purpose. */
export default function ResetPinScreen({ onSaved }) {
  const [factorState, setFactorState] = useState("required");

  if (factorState === "verified") {
    return (
      <PinFormScreen
        headerTitle="Forgot PIN"
        onSaved={onSaved}
        onFactorExpired={() => setFactorState("expired")}
      />
    );
  }
  return (
    <FormScreen header={<ScreenHeader title="Forgot PIN" fallbackHref="/venue/door-pin" />}>
      {factorState === "expired" && (
        <NoticeBanner
          tone="warning"
          title="The PIN wasn’t changed"
          message="A confirmation lasts 5 minutes, so we need a new code."
        />
      )}
      <SecondFactorStep purpose="pin_reset" onVerified={() => setFactorState("verified")} />
    </FormScreen>
  );
}
