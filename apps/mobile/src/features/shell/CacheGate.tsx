import { t } from "@faunaday/shared/i18n/translate";
import type { PropsWithChildren, ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/ScreenHeader";
import { SkeletonRows } from "@/components/ui/SkeletonRows";
import { useIsCacheLoaded } from "@/stores/workspace";

const HOME_ROUTE_NAMES = ["(tabs)", "index"];

export interface CacheGateProps extends PropsWithChildren {
  routeName: string;
}

/** Replaces every screen but Home with a skeleton until the whole cache has been read. */
export function CacheGate({ routeName, children }: CacheGateProps): ReactNode {
  if (useIsCacheLoaded() || HOME_ROUTE_NAMES.includes(routeName)) return children;
  return (
    <Screen header={<TabHeader title={t("common.loading")} />}>
      <SkeletonRows rowCount={5} />
    </Screen>
  );
}
