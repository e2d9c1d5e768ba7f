import type { AnimalInput, AnimalValues } from "@faunaday/shared/domains/records/schemas/animal";
import { findDuplicateAnimal } from "@faunaday/shared/domains/records/selectors/duplicates";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { ListCard } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { pushRecordScreen } from "@/features/clients/recordNavigation";
import { useCacheSelector } from "@/stores/records";

import { AnimalListItem } from "./AnimalListItem";

interface DuplicateMicrochipNoticeProps {
  form: SchemaForm<AnimalInput, AnimalValues>;
  animalId: string;
}

export function DuplicateMicrochipNotice({
  form,
  animalId,
}: DuplicateMicrochipNoticeProps): ReactNode {
  const microchip = useWatch({ control: form.control, name: "microchip" });
  const duplicate = useCacheSelector((cache) =>
    findDuplicateAnimal(cache, { id: animalId, microchip }),
  );
  if (!duplicate) return null;

  return (
    <Notice title={t("animals.duplicateMicrochip", { name: duplicate.name })}>
      <ListCard>
        <AnimalListItem
          animal={duplicate}
          onPress={() => pushRecordScreen({ animalId: duplicate.id })}
        />
      </ListCard>
    </Notice>
  );
}
