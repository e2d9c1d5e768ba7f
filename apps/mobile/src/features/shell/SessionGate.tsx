import { router, useFocusEffect } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";

import { SessionContext, useAuthentication } from "@/stores/session";

/** Dismisses the stack, or Back would navigate from sign-in to a protected screen. */
function returnToSignIn(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace("/sign-in");
}

function SignInRedirect(): ReactNode {
  useFocusEffect(returnToSignIn);
  return null;
}

/**
 * Every route of the (signed-in) group renders inside this. The group has no layout of its own,
 * because each nested navigator slows every navigation.
 */
export function SessionGate({ children }: PropsWithChildren): ReactNode {
  const { session } = useAuthentication();
  return session ? <SessionContext value={session}>{children}</SessionContext> : <SignInRedirect />;
}
