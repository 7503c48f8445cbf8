import AsyncStorage from "@react-native-async-storage/async-storage";

function getStorageKey(audience) {
  return `sahra.notificationPromptAnswered.${audience}`;
}

/** audience is "guest" or "manager"; each sees the explanation at most once per installation. */
export async function wasPromptAnswered(audience) {
  return (await AsyncStorage.getItem(getStorageKey(audience))) !== null;
}

export async function markPromptAnswered(audience) {
  await AsyncStorage.setItem(getStorageKey(audience), "true");
}
