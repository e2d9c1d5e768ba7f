import { isLivingOwnAnimal } from "@faunaday/shared/domains/breeding/rules/litters";
import type { LitterSummary } from "@faunaday/shared/domains/breeding/selectors/litters";
import { listWeightEntries } from "@faunaday/shared/domains/records/selectors/health";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Weight from "lucide-react-native/icons/weight";
import type { ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { TwoColumnScreen } from "@/components/layout/TwoColumnScreen";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { WeightChart } from "@/features/health/WeightChart";
import { NotesCard } from "@/features/sync-status/NotesCard";
import { useCacheSelector } from "@/stores/records";

import { LitterHeader } from "./LitterHeader";
import { LitterHealthSection } from "./LitterHealthSection";
import { LitterOverviewCard } from "./LitterOverviewCard";
import { LitterShortcuts } from "./LitterShortcuts";
import { useLitterSummary } from "./useLitterSummary";
import { ParentListItem } from "../parents/ParentListItem";
import { YoungListItem } from "../young/YoungListItem";

const CHART_HEIGHT = 180;

function GrowthSection({ young }: { young: readonly AnimalRead[] }): ReactNode {
  const series = useCacheSelector((cache) =>
    young.map(({ id, name }) => ({ id, label: name, entries: listWeightEntries(cache, id) })),
  );
  if (series.every(({ entries }) => entries.length < 2)) return null;
  return (
    <Section title={t("breeding.weights.growth")}>
      <Card>
        <WeightChart series={series} height={CHART_HEIGHT} />
      </Card>
    </Section>
  );
}

function LitterDetail({ summary }: { summary: LitterSummary }): ReactNode {
  const { id, litter, species, young } = summary;
  const remainingYoung = young.filter(isLivingOwnAnimal);
  const addYoung = (): void => router.push(`/litters/${id}/young`);

  function getMainAction(): ButtonProps | undefined {
    if (young.length === 0)
      return {
        label: t(litter.bornOn ? "breeding.young.add" : "breeding.young.recordBirth"),
        icon: Plus,
        onPress: addYoung,
      };
    if (remainingYoung.length === 0) return undefined;
    return {
      label: t("breeding.weights.title"),
      icon: Weight,
      onPress: () => router.push(`/litters/${id}/weights`),
    };
  }

  const mainAction = getMainAction();
  const footer = mainAction && (
    <ActionBar>
      <Button {...mainAction} className="flex-1" />
    </ActionBar>
  );

  return (
    <TwoColumnScreen
      header={<LitterHeader summary={summary} />}
      footer={footer}
      firstColumn={
        <>
          <LitterOverviewCard summary={summary} />
          {remainingYoung.length > 0 && (
            <LitterShortcuts litterId={id} remainingYoung={remainingYoung} />
          )}
          <NotesCard record={litter} />
          <GrowthSection young={young} />
        </>
      }
    >
      {young.length > 0 && (
        <Section
          title={t(`breeding.young.titles.${species}`)}
          action={{ label: t("breeding.young.add"), onPress: addYoung }}
        >
          <ListCard>
            {young.map((animal) => (
              <YoungListItem key={animal.id} animal={animal} />
            ))}
          </ListCard>
        </Section>
      )}
      <LitterHealthSection litterId={id} remainingYoung={remainingYoung} />
      <Section title={t("breeding.parents.title")}>
        <ListCard>
          {summary.dam && <ParentListItem role="dam" parent={summary.dam} />}
          {summary.sire && <ParentListItem role="sire" parent={summary.sire} />}
        </ListCard>
      </Section>
    </TwoColumnScreen>
  );
}

export function LitterScreen({ litterId }: { litterId: string }): ReactNode {
  const summary = useLitterSummary(litterId);
  return summary ? <LitterDetail summary={summary} /> : <NotFoundScreen />;
}
