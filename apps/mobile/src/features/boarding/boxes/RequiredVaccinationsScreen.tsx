import { buildVaccinationRequirement } from "@faunaday/shared/domains/boarding/actions/vaccinations";
import { normaliseHealthRecordName } from "@faunaday/shared/domains/records/rules/health";
import { SPECIES } from "@faunaday/shared/domains/records/schemas/animal";
import { nameField } from "@faunaday/shared/forms/fields";
import { t } from "@faunaday/shared/i18n/translate";
import type { Species } from "@faunaday/shared/types/api";
import { uniqBy } from "es-toolkit";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Field } from "@/components/forms/Field";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { BottomSheet, type SheetProps } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TextInput } from "@/components/ui/TextInput";
import { listCommonNames } from "@/features/health/healthOptions";
import { reportOutcome } from "@/stores/feedback";
import { useActiveOrganisation } from "@/stores/workspace";

function NewVaccinationSheet({
  onAdd,
  ...sheetProps
}: SheetProps & { onAdd: (name: string) => void }): ReactNode {
  const [text, setText] = useState("");
  const { data: name, error } = nameField.safeParse(text);
  const label = t("boarding.vaccinations.name");

  function addVaccination(): void {
    if (!name) return;
    onAdd(name);
    setText("");
    sheetProps.onClose();
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t("boarding.vaccinations.addTitle")}
      footer={<Button label={t("common.save")} isDisabled={!name} onPress={addVaccination} />}
    >
      <Field label={label} error={text === "" ? undefined : error?.issues[0]?.message}>
        <TextInput
          label={label}
          value={text}
          autoFocus
          returnKeyType="done"
          onChangeText={setText}
          onSubmitEditing={addVaccination}
        />
      </Field>
    </BottomSheet>
  );
}

function SpeciesVaccinations({ species }: { species: Species }): ReactNode {
  const { workspace, organisation } = useActiveOrganisation();
  const [isAdding, setIsAdding] = useState(false);
  const requiredNames = organisation.requiredVaccinations
    .filter((vaccination) => vaccination.species === species)
    .map(({ name }) => name);
  const names = uniqBy(
    [...listCommonNames("vaccination", species), ...requiredNames],
    normaliseHealthRecordName,
  );
  const isRequired = (name: string): boolean =>
    requiredNames.map(normaliseHealthRecordName).includes(normaliseHealthRecordName(name));
  const speciesLabel = t(`animals.species.${species}`);

  function saveRequirement(name: string, isNowRequired: boolean): void {
    void reportOutcome(
      workspace.saveMutations(
        buildVaccinationRequirement(organisation, { species, name }, isNowRequired),
      ),
    );
  }

  return (
    <Card>
      <Text variant="title" role="heading">
        {speciesLabel}
      </Text>
      <View role="group" aria-label={speciesLabel} className="flex-row flex-wrap gap-2">
        {names.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            isSelected={isRequired(name)}
            onPress={() => saveRequirement(name, !isRequired(name))}
          />
        ))}
        <Chip
          label={t("boarding.vaccinations.add")}
          leading={<Icon icon={Plus} size={15} />}
          onPress={() => setIsAdding(true)}
        />
      </View>
      <NewVaccinationSheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        onAdd={(name) => saveRequirement(name, true)}
      />
    </Card>
  );
}

export function RequiredVaccinationsScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title={t("boarding.vaccinations.title")} />}>
      <Text color="textMuted">{t("boarding.vaccinations.hint")}</Text>
      {SPECIES.map((species) => (
        <SpeciesVaccinations key={species} species={species} />
      ))}
    </Screen>
  );
}
