import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getNow } from "../../lib/api/serverClock";
import { createAgeGateSchema, splitDate } from "../../lib/domain/age";
import { useAgeCheckMutation } from "../../lib/hooks/ageGate";
import ActionButton from "../ui/ActionButton";
import AppText from "../ui/AppText";
import Logo from "../ui/Logo";
import NoticeBanner from "../ui/NoticeBanner";
import Screen from "../ui/Screen";
import BirthDateFields from "./BirthDateFields";
import PosterWall from "./PosterWall";

const AGE_GATE_SCHEMA = createAgeGateSchema(getNow);
const EDGE_PADDING = 12;

export default function AgeGateScreen() {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const ageCheckMutation = useAgeCheckMutation();
  const form = useForm({
    resolver: standardSchemaResolver(AGE_GATE_SCHEMA),
    defaultValues: { birthDate: splitDate(null) },
    reValidateMode: "onSubmit",
  });
  const submit = form.handleSubmit(({ birthDate }) => ageCheckMutation.mutate(birthDate));
  const paddingBottom = Math.max(isKeyboardVisible ? 0 : insets.bottom, EDGE_PADDING);

  // The keyboard takes the posters' height first. If that is not enough, the title scrolls away.
  function revealFields() {
    if (isKeyboardVisible) scrollRef.current.scrollToEnd({ animated: false });
  }

  return (
    <Screen edges={[]}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          ref={scrollRef}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow"
          onLayout={revealFields}
          onContentSizeChange={revealFields}
        >
          <View className="grow" style={{ minHeight: insets.top }}>
            <PosterWall />
          </View>
          <View className="px-5 pt-2" style={{ paddingBottom }}>
            <Logo />
            <AppText role="heading" variant="display" className="mt-4">
              Dubai, after dark.
            </AppText>
            <AppText color="foregroundMuted" className="mb-5 mt-2">
              Sahra is for guests aged 21 and over.{"\n"}When were you born?
            </AppText>
            <BirthDateFields form={form} onSubmit={submit} />
            {ageCheckMutation.isError && (
              <NoticeBanner
                tone="negative"
                title="Your phone couldn’t save that. Free up some space and try again."
                className="mt-3"
              />
            )}
            <ActionButton
              label="Continue"
              busy={ageCheckMutation.isPending}
              onPress={submit}
              className={isKeyboardVisible ? "mt-4" : "mt-8"}
            />
            {!isKeyboardVisible && (
              <AppText variant="detail" color="foregroundSubtle" className="mt-2.5 text-center">
                Free for guests. No membership, no&nbsp;booking&nbsp;fees.
              </AppText>
            )}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}
