import {
  createParentsSchema,
  type ParentsValues,
} from "@faunaday/shared/domains/breeding/schemas/parents";
import { PARENT_FIELDS, PARENT_ROLES } from "@faunaday/shared/domains/records/rules/ancestry";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { ReactNode } from "react";

import { FormScreen } from "@/components/forms/FormScreen";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card, ListCard } from "@/components/ui/Card";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { showSnackbar } from "@/stores/feedback";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useWorkspace } from "@/stores/workspace";

import { ParentField } from "./ParentField";

export function ParentsEditorScreen({ animalId }: { animalId: string }): ReactNode {
  const { cache } = useWorkspace();
  const editor = useRecordEditor("animals", animalId);
  const { savedRecord: animal } = editor;
  const form = useRecordForm(editor, createParentsSchema(cache, animalId), (record) => ({
    damId: record?.damId ?? "",
    sireId: record?.sireId ?? "",
  }));

  async function saveParents(values: ParentsValues): Promise<void> {
    await editor.saveMutation(animal && buildUpdateMutation("animals", animal, values));
    showSnackbar(t("breeding.parents.saved"));
    goBack();
  }

  if (!animal) return <NotFoundScreen />;
  return (
    <FormScreen
      title={t("breeding.parents.edit")}
      form={form}
      draftKey={`parents:${animalId}`}
      onSubmit={saveParents}
    >
      <ListCard>
        <AnimalListItem animal={animal} />
      </ListCard>
      <Card>
        {PARENT_ROLES.map((role) => (
          <ParentField
            key={role}
            control={form.control}
            name={PARENT_FIELDS[role]}
            criteria={{ role, species: animal.species, childIds: [animalId] }}
            newParentDefaults={{ breed: animal.breed, isExternal: true }}
          />
        ))}
      </Card>
    </FormScreen>
  );
}
