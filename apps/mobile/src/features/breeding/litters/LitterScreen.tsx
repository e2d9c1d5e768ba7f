import { findDuplicateCollarColor } from "@faunaday/shared/domains/breeding/rules/collars";
import { isLivingOwnAnimal } from "@faunaday/shared/domains/breeding/rules/litters";
import { listWeightLosses } from "@faunaday/shared/domains/breeding/selectors/growth";
import type { LitterSummary } from "@faunaday/shared/domains/breeding/selectors/litters";
import { t } from "@faunaday/shared/i18n/translate";
import { sortBy } from "es-toolkit";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { TwoColumnScreen } from "@/components/layout/TwoColumnScreen";
import { ListCard } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { NotesCard } from "@/features/sync-status/NotesCard";
import { useCacheSelector } from "@/stores/records";

import { GrowthCard } from "./GrowthCard";
import { LitterActionBar } from "./LitterActionBar";
import { LitterHeader } from "./LitterHeader";
import { LitterHealthSection } from "./LitterHealthSection";
import { LitterOverviewCard } from "./LitterOverviewCard";
import { LitterShortcuts } from "./LitterShortcuts";
import { useLitterSummary } from "./useLitterSummary";
import { WeightLossNotices } from "./WeightLossNotices";
import { LitterBuyersCard } from "../buyers/LitterBuyersCard";
import { ParentListItem } from "../parents/ParentListItem";
import { YoungListItem } from "../young/YoungListItem";

function LitterDetail({ summary }: { summary: LitterSummary }): ReactNode {
  const { id, litter, young, dam, sire } = summary;
  const remainingYoung = young.filter(isLivingOwnAnimal);
  const losses = useCacheSelector((cache) => listWeightLosses(cache, summary));
  const sortedYoung = sortBy(young, [
    (animal) => !losses.some((loss) => loss.animal.id === animal.id),
    ({ deceasedOn }) => deceasedOn !== null,
    ({ clientId }) => clientId !== null,
  ]);
  const hasYoung = young.length > 0;
  const duplicateColor = findDuplicateCollarColor(remainingYoung);

  return (
    <TwoColumnScreen
      header={<LitterHeader summary={summary} />}
      footer={<LitterActionBar summary={summary} />}
      firstColumn={
        hasYoung ? (
          <>
            <WeightLossNotices losses={losses} />
            {duplicateColor && (
              <Notice
                title={t("whelping.duplicateCollar.title", {
                  color: t(`whelping.colors.${duplicateColor}`),
                })}
                message={t("whelping.duplicateCollar.message")}
              />
            )}
            <GrowthCard summary={summary} />
            <ListCard>
              {sortedYoung.map((animal) => (
                <YoungListItem key={animal.id} animal={animal} />
              ))}
            </ListCard>
          </>
        ) : (
          <LitterOverviewCard summary={summary} />
        )
      }
    >
      <LitterBuyersCard litter={litter} />
      {remainingYoung.length > 0 && (
        <LitterShortcuts litterId={id} remainingYoung={remainingYoung} />
      )}
      <NotesCard record={litter} />
      <LitterHealthSection litterId={id} remainingYoung={remainingYoung} />
      {hasYoung && <LitterOverviewCard summary={summary} />}
      <Section title={t("breeding.parents.title")}>
        <ListCard>
          {dam && <ParentListItem role="dam" parent={dam} />}
          {sire && <ParentListItem role="sire" parent={sire} />}
        </ListCard>
      </Section>
    </TwoColumnScreen>
  );
}

export function LitterScreen({ litterId }: { litterId: string }): ReactNode {
  const summary = useLitterSummary(litterId);
  return summary ? <LitterDetail summary={summary} /> : <NotFoundScreen />;
}
