import { formatLitterName } from "@faunaday/shared/domains/breeding/formatters/litters";
import {
  getPedigree,
  listAncestors,
  PEDIGREE_ANCESTOR_COUNT,
} from "@faunaday/shared/domains/breeding/selectors/pedigree";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import Network from "lucide-react-native/icons/network";
import PawPrint from "lucide-react-native/icons/paw-print";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import type { TextButtonProps } from "@/components/ui/TextButton";
import { useCacheSelector } from "@/stores/records";

import { useLitterSummary } from "../litters/useLitterSummary";
import { openLitter, openPedigree } from "../navigation";
import { ParentListItem } from "../parents/ParentListItem";

export function PedigreeSection({ animal }: { animal: AnimalRead }): ReactNode {
  const pedigree = useCacheSelector((cache) => getPedigree(cache, animal));
  const birthLitter = useLitterSummary(animal.litterId);
  const ancestorCount = listAncestors(pedigree).length;
  if (animal.deletedAt && ancestorCount === 0) return null;

  const editAction = {
    label: t("breeding.parents.edit"),
    onPress: () => router.push(`/animals/${animal.id}/parents`),
  } satisfies TextButtonProps;

  return (
    <Section
      title={t("breeding.pedigree.title")}
      action={animal.deletedAt ? undefined : editAction}
    >
      <ListCard>
        {pedigree.sire && <ParentListItem role="sire" parent={pedigree.sire.animal} />}
        {pedigree.dam && <ParentListItem role="dam" parent={pedigree.dam.animal} />}
        <ListItem
          title={t("breeding.pedigree.open")}
          subtitle={
            ancestorCount > 0
              ? t("breeding.pedigree.knownCount", {
                  count: ancestorCount,
                  total: PEDIGREE_ANCESTOR_COUNT,
                })
              : t("breeding.pedigree.empty")
          }
          leading={<IconBadge icon={Network} size={44} />}
          onPress={() => openPedigree(animal.id)}
        />
        {birthLitter && (
          <ListItem
            title={formatLitterName(birthLitter)}
            subtitle={t("breeding.pedigree.birthLitter")}
            leading={<IconBadge icon={PawPrint} size={44} />}
            onPress={() => openLitter(birthLitter.id)}
          />
        )}
      </ListCard>
    </Section>
  );
}
