import { useRouter } from "expo-router";

/** Returns a function that goes back, or to `fallbackHref` when a link opened the screen. */
export function useGoBack(fallbackHref = "/") {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallbackHref));
}
