import { router } from "expo-router";

/** Falls back to Home when the stack is empty, as after a deep link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Closes every screen above the tabs, and shows Home. */
export function goHome(): void {
  router.dismissTo("/");
}
