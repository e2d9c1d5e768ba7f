import { isLivingOwnAnimal } from "@faunaday/shared/domains/breeding/rules/litters";
import type { LitterSummary } from "@faunaday/shared/domains/breeding/selectors/litters";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { EmptyState } from "@/components/ui/EmptyState";

import { useLitterSummary } from "../litters/useLitterSummary";

export interface RemainingYoungProps {
  summary: LitterSummary;
  /** The young that are alive and have not been handed over. Never empty. */
  young: AnimalRead[];
}

interface WithRemainingYoungProps {
  litterId: string;
  title: string;
  renderForm: (props: RemainingYoungProps) => ReactNode;
}

/** Reads the litter once, so a change from another device never adds or removes a form's rows. */
export function WithRemainingYoung({
  litterId,
  title,
  renderForm,
}: WithRemainingYoungProps): ReactNode {
  const [summary] = useState(useLitterSummary(litterId));
  if (!summary) return <NotFoundScreen />;

  const young = summary.young.filter(isLivingOwnAnimal);
  if (young.length > 0) return renderForm({ summary, young });
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <EmptyState
        artwork={summary.species}
        title={t("breeding.noYoung.title")}
        message={t("breeding.noYoung.message")}
        action={{
          label: t(`breeding.young.add.${summary.species}`),
          onPress: () => router.replace(`/litters/${litterId}/young`),
        }}
      />
    </Screen>
  );
}
