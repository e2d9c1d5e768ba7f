import { t } from "@faunaday/shared/i18n/translate";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/ui/EmptyState";
import { useThemePreference } from "@/stores/session";
import { AppThemeProvider } from "@/theme/AppThemeProvider";

export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Screen header={null}>
      <EmptyState
        artwork="dog"
        title={t("common.recovery.title")}
        message={t("common.recovery.message")}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Replaces the whole app after a render error, so it has its own theme provider. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppThemeProvider theme={useThemePreference()}>
      <RecoveryScreen onRetry={() => void retry()} />
    </AppThemeProvider>
  );
}
