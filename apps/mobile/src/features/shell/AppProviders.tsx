import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { FeedbackPresenter } from "@/components/ui/FeedbackPresenter";
import { OverlayHost } from "@/components/ui/OverlayHost";
import { useRuntime } from "@/stores/runtime";
import { useAuthentication, useThemePreference } from "@/stores/session";
import { AppThemeProvider } from "@/theme/AppThemeProvider";
import { useBrandFonts } from "@/theme/useBrandFonts";

import { RecoveryScreen } from "./RecoveryScreen";
import { RevocationNotice } from "./RevocationNotice";

function createQueryClient(): QueryClient {
  // Connectivity is derived from request results, and screens provide their own Retry.
  const options = { networkMode: "always", retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const { sessions } = useRuntime();
  const { status, session } = useAuthentication();
  const theme = useThemePreference();
  const isReady = useBrandFonts() && status !== "loading";

  // A launch in the background state does not restore the session.
  useEffect(() => void sessions.restoreSession(), [sessions]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  // Cached responses must not leak between users.
  useEffect(() => () => queryClient.getQueryCache().clear(), [queryClient, session]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppThemeProvider theme={theme}>
            <OverlayHost>
              {status === "unavailable" ? (
                <RecoveryScreen onRetry={() => void sessions.resumeSync()} />
              ) : (
                children
              )}
              {session && <RevocationNotice session={session} />}
              <FeedbackPresenter />
            </OverlayHost>
          </AppThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
