import { openSignIn } from "../../lib/hooks/signIn";
import { useAccountStore } from "../../lib/session/account";
import EmptyLayout from "../ui/EmptyLayout";

const SECOND_FACTOR_COPY = {
  title: "Confirm it’s you",
  message: "Venue managers sign in with a second code, which we’ll email to you.",
  actionLabel: "Email me the code",
};

/** The signed-out state of a screen. Sign-in continues to href or, without one, returns here. */
export default function SignInPrompt({ title, message, href, ...layoutProps }) {
  const mfaRequired = useAccountStore((state) => state.mfaRequired);
  const copy = mfaRequired ? SECOND_FACTOR_COPY : { title, message, actionLabel: "Sign in" };

  return <EmptyLayout {...copy} {...layoutProps} onAction={() => openSignIn(href)} />;
}
