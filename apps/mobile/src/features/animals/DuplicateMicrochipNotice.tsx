import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { pushRecordScreen } from "@/features/clients/recordNavigation";

import { AnimalListItem } from "./AnimalListItem";

export function DuplicateMicrochipNotice({ duplicate }: { duplicate: AnimalRead }): ReactNode {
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
