import { use, useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useRuntime } from "@/stores/runtime";
import { ActiveOrganisationContext } from "@/stores/workspace";
import { useColors } from "@/theme/useColors";

/** A scroll view's refreshControl, which runs a sync. Undefined outside an organisation. */
export function useRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { hasPullToRefresh } = useRuntime().services;
  const workspace = use(ActiveOrganisationContext)?.workspace;
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!hasPullToRefresh || !workspace) return undefined;

  const refreshRecords = async (): Promise<void> => {
    setIsRefreshing(true);
    await workspace.syncRecords();
    setIsRefreshing(false);
    await workspace.sendUploads();
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textMuted}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
      onRefresh={refreshRecords}
    />
  );
}
