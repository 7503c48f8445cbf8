import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { BackHandler, View } from "react-native";

import { requestSignInCode } from "../../lib/api/auth";
import { getRefusalCode } from "../../lib/api/errors";
import { useSendCodeMutation, useSignInMutation } from "../../lib/hooks/signIn";
import CodeForm, { isCodeSpent } from "./CodeForm";
import EmailStep from "./EmailStep";
import SignUpStep from "./SignUpStep";
import StepTitle from "./StepTitle";

/**
 * The body of a FormScreen: email address, code and, with canSignUp, the details of a new guest.
 * Door mode leaves canSignUp off, because an under-21 sign-up would erase the phone's pairing.
 */
export default function EmailSignInFlow({
  title = "Sign in",
  message = "We’ll email you a 6-digit code. No password needed.",
  initialEmail = "",
  canSignUp = false,
  onSignedIn,
}) {
  const [step, setStep] = useState("email");
  const [email, setEmail] = useState(initialEmail);
  const [verifiedCode, setVerifiedCode] = useState(null);
  const [signUpDetails, setSignUpDetails] = useState(null);
  const sendMutation = useSendCodeMutation(requestSignInCode);
  const signInMutation = useSignInMutation(onSignedIn);

  // Android's back button returns to the address before it leaves the screen.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setStep("email");
        return step !== "email";
      });
      return () => subscription.remove();
    }, [step]),
  );

  function showStep(nextStep) {
    signInMutation.reset();
    setStep(nextStep);
  }

  function showCodeStep(recipient) {
    setEmail(recipient);
    showStep("code");
  }

  function verifyCode(code, { onError }) {
    function handleError(error) {
      if (getRefusalCode(error) !== "profile_required") return onError(error);
      setVerifiedCode(code);
      showStep(canSignUp ? "signUp" : "unknownEmail");
    }
    signInMutation.mutate({ email, code }, { onError: handleError });
  }

  function signUp(details, { onError }) {
    function handleError(error) {
      return isCodeSpent(error) ? setStep("code") : onError(error);
    }
    setSignUpDetails(details);
    signInMutation.mutate({ email, code: verifiedCode, ...details }, { onError: handleError });
  }

  if (step === "signUp") {
    return (
      <SignUpStep
        initialDetails={signUpDetails}
        signInMutation={signInMutation}
        onSubmit={signUp}
      />
    );
  }

  if (step === "code") {
    return (
      <View className="gap-7">
        <StepTitle title="Check your email" message="We sent a 6-digit code to" emphasis={email} />
        <CodeForm
          sendMutation={sendMutation}
          verifyMutation={signInMutation}
          onVerify={verifyCode}
          secondaryAction={{ label: "Change email", onPress: () => showStep("email") }}
        />
      </View>
    );
  }

  return (
    <EmailStep
      title={title}
      message={step === "unknownEmail" ? "That address has no account. Try another." : message}
      initialEmail={email}
      sendMutation={sendMutation}
      onSent={showCodeStep}
    />
  );
}
