import {
  isBirthPossible,
  isLivingOwnAnimal,
} from "@faunaday/shared/domains/breeding/rules/litters";
import type { LitterSummary } from "@faunaday/shared/domains/breeding/selectors/litters";
import { t } from "@faunaday/shared/i18n/translate";
import { compact } from "es-toolkit";
import { router, type Href } from "expo-router";
import type { ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { Button } from "@/components/ui/Button";
import { useToday } from "@/stores/clock";

/** The last action is the primary one. */
function listActions(
  { id, litter, species, young }: LitterSummary,
  today: string,
): { label: string; href: Href }[] {
  const canRecordBirth = isBirthPossible(litter, today);
  if (!litter.bornOn && !canRecordBirth) return [];
  return compact([
    young.length === 0 && {
      label: t(`breeding.young.add.${species}`),
      href: `/litters/${id}/young` as const,
    },
    canRecordBirth && {
      label: t(`whelping.bornNow.${species}`),
      href: `/litters/${id}/birth` as const,
    },
    young.some(isLivingOwnAnimal) && {
      label: t("breeding.weights.title"),
      href: `/litters/${id}/weights` as const,
    },
  ]);
}

export function LitterActionBar({ summary }: { summary: LitterSummary }): ReactNode {
  const actions = listActions(summary, useToday());
  if (actions.length === 0) return null;
  return (
    <ActionBar>
      {actions.map(({ label, href }, index) => (
        <Button
          key={label}
          label={label}
          variant={index === actions.length - 1 ? "primary" : "secondary"}
          className="shrink grow"
          onPress={() => router.push(href)}
        />
      ))}
    </ActionBar>
  );
}
