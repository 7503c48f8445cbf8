import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef } from "react";

import { useIsSignedIn } from "../session/account";
import { playSelectionHaptic } from "../theme/haptics";
import { useJoinPlanMutation, useVoteMutation } from "./plans";
import { openSignIn } from "./signIn";

/** Makes a signed-in reader of an open plan a member, once, so that leaving does not rejoin. */
export function useAutomaticJoin(plan) {
  const isSignedIn = useIsSignedIn();
  const mutation = useJoinPlanMutation();
  const { mutate } = mutation;
  const hasJoined = useRef(false);
  const { shareToken: token, isMember } = plan;

  useEffect(() => {
    if (!isSignedIn || hasJoined.current) return;
    hasJoined.current = true;
    if (!isMember) mutate({ token });
  }, [isMember, isSignedIn, mutate, token]);

  return mutation;
}

/** Votes in plan. A signed-out guest signs in first, and the vote is cast on their return. */
export function usePlanVoting(plan) {
  const isSignedIn = useIsSignedIn();
  const mutation = useVoteMutation();
  const { mutate } = mutation;
  const deferredOptionId = useRef(null);
  const token = plan.shareToken;

  useFocusEffect(
    useCallback(() => {
      const optionId = deferredOptionId.current;
      deferredOptionId.current = null;
      if (optionId && isSignedIn) mutate({ token, optionId });
    }, [isSignedIn, mutate, token]),
  );

  function castVote(option) {
    playSelectionHaptic();
    if (isSignedIn) {
      mutate({ token, optionId: option.id });
      return;
    }
    deferredOptionId.current = option.id;
    openSignIn(null, { label: `Vote for ${option.event.title}`, event: option.event });
  }

  // The mark moves at once; the counts always come from the server.
  const selectedOptionId = mutation.isPending ? mutation.variables.optionId : plan.votedOptionId;
  return { castVote, selectedOptionId, mutation };
}
