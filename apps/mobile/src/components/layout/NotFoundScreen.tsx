import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { Screen } from "./Screen";
import { useCloseScreen } from "./SplitView";
import { EmptyState } from "../ui/EmptyState";

export function NotFoundScreen(): ReactNode {
  const closeScreen = useCloseScreen();
  return (
    <Screen header={null}>
      <EmptyState
        artwork="rabbit"
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
        action={{ label: t("common.goBack"), onPress: closeScreen }}
      />
    </Screen>
  );
}
