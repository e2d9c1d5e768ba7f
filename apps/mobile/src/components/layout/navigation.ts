import { router } from "expo-router";

/** A screen that was opened by a link has nothing behind it, so it leaves for Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Closes every screen above the tabs, and shows Home. */
export function goHome(): void {
  router.dismissTo("/");
}
