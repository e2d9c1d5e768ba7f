import {
  getPedigree,
  listCommonAncestors,
} from "@faunaday/shared/domains/breeding/selectors/pedigree";
import {
  PARENT_FIELDS,
  PARENT_ROLES,
  type ParentRole,
} from "@faunaday/shared/domains/records/rules/ancestry";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Repeat from "lucide-react-native/icons/repeat";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import type { SheetProps } from "@/components/ui/BottomSheet";
import { ListCard } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListItem } from "@/components/ui/ListItem";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { formatBreed } from "@/features/animals/animalOptions";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { PedigreeBranch } from "./PedigreeBranch";
import { ParentSheet } from "../parents/ParentSheet";

interface MissingParent {
  child: AnimalRead;
  role: ParentRole;
}

function MissingParentSheet({ child, role, ...sheetProps }: MissingParent & SheetProps): ReactNode {
  const workspace = useWorkspace();

  function saveParent(parentId: string): void {
    const mutation = buildUpdateMutation("animals", child, { [PARENT_FIELDS[role]]: parentId });
    void reportOutcome(workspace.saveMutations(mutation));
  }

  return (
    <ParentSheet
      {...sheetProps}
      title={t(`breeding.parents.titleFor.${role}`, { name: child.name })}
      criteria={{
        role,
        species: child.species,
        childIds: [child.id],
        otherParentId: role === "dam" ? child.sireId : child.damId,
      }}
      newParentDefaults={{ breed: child.breed, isExternal: true }}
      onSelect={saveParent}
    />
  );
}

function Pedigree({ animal }: { animal: AnimalRead }): ReactNode {
  const pedigree = useCacheSelector((cache) => getPedigree(cache, animal));
  const commonAncestorNames = listCommonAncestors(pedigree).map(({ name }) => name);
  const [missingParent, setMissingParent] = useState<MissingParent>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addParent(child: AnimalRead, role: ParentRole): void {
    setMissingParent({ child, role });
    setIsSheetOpen(true);
  }

  const header = (
    <ScreenHeader title={t("breeding.pedigree.title")}>
      {!animal.deletedAt && (
        <IconButton
          icon={Pencil}
          label={t("breeding.parents.edit")}
          onPress={() => router.push(`/animals/${animal.id}/parents`)}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <ListCard>
        <ListItem
          title={animal.name}
          subtitle={joinDetails(formatBreed(animal), animal.coatColor, animal.registrationNumber)}
          leading={<AnimalAvatar animal={animal} size={60} />}
          onPress={() => router.push(`/animals/${animal.id}`)}
        />
      </ListCard>
      {commonAncestorNames.length > 0 && (
        <Notice
          tone="neutral"
          icon={Repeat}
          title={t("breeding.pedigree.commonAncestors", { names: commonAncestorNames.join(", ") })}
        />
      )}
      <View className="flex-row flex-wrap gap-x-4 gap-y-cardGap">
        {PARENT_ROLES.map((role) => (
          <View key={role} className="shrink grow basis-80">
            <Section title={t(`breeding.pedigree.sides.${role}`)}>
              <PedigreeBranch child={pedigree} role={role} onAdd={addParent} />
            </Section>
          </View>
        ))}
      </View>
      <Text variant="secondary" className="text-center">
        {t(
          pedigree.sire || pedigree.dam ? "breeding.pedigree.hint" : "breeding.pedigree.emptyHint",
        )}
      </Text>
      {missingParent && (
        <MissingParentSheet
          {...missingParent}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

export function PedigreeScreen({ animalId }: { animalId: string }): ReactNode {
  const animal = useRecord("animals", animalId);
  return animal ? <Pedigree animal={animal} /> : <NotFoundScreen />;
}
