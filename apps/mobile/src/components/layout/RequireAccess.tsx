import { t } from "@faunaday/shared/i18n/translate";
import type { PropsWithChildren, ReactNode } from "react";

import { useAccess, type AccessRequirement } from "@/stores/access";

import { goHome } from "./navigation";
import { Screen } from "./Screen";
import { EmptyState } from "../ui/EmptyState";

/** Guards a route, also when it is reached by a link. The member must meet every requirement. */
export function RequireAccess({
  requirements,
  children,
}: PropsWithChildren<{ requirements: readonly AccessRequirement[] }>): ReactNode {
  const access = useAccess();
  if (requirements.every((requirement) => access[requirement])) return children;

  return (
    <Screen header={null}>
      <EmptyState
        artwork="dog"
        title={t("common.noAccess.title")}
        message={t("common.noAccess.message")}
        action={{ label: t("common.goHome"), onPress: goHome }}
      />
    </Screen>
  );
}
