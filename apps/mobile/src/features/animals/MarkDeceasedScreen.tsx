import { createDeathSchema } from "@faunaday/shared/domains/records/schemas/animal";
import { buildDeathRecording } from "@faunaday/shared/domains/workflows/actions/animalDeath";
import { getDeletionImpact } from "@faunaday/shared/domains/workflows/actions/deletion";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormScreen } from "@/components/forms/FormScreen";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

function MarkDeceasedForm({ animal }: { animal: AnimalRead }): ReactNode {
  const workspace = useWorkspace();
  const today = useToday();
  const { name } = animal;
  const form = useSchemaForm(createDeathSchema(animal.birthDate, today), {
    deceasedOn: animal.deceasedOn ?? today,
  });
  const { futureAppointments, reservedStays } = useCacheSelector((cache) =>
    getDeletionImpact(cache, [animal.id]),
  );
  const consequences = compact([
    futureAppointments.length > 0 &&
      t("animals.deceased.appointments", { count: futureAppointments.length }),
    reservedStays.length > 0 && t("animals.deletion.stays", { count: reservedStays.length }),
  ]);

  async function saveDeath({ deceasedOn }: { deceasedOn: string }): Promise<void> {
    await workspace.saveMutations(...buildDeathRecording(workspace.cache, animal, deceasedOn));
    showSnackbar(t("animals.deceased.done", { name }));
    goBack();
  }

  return (
    <FormScreen
      title={name}
      form={form}
      draftKey={`animalDeath:${animal.id}`}
      submitLabel={t("animals.deceased.mark")}
      onSubmit={saveDeath}
    >
      <View className="items-center gap-3 px-4 py-4">
        <AnimalAvatar animal={animal} size={96} />
        <Text color="textMuted" className="max-w-80 text-center">
          {t("animals.deceased.explanation", { name })}
        </Text>
      </View>
      <Card>
        <DateTimeField
          control={form.control}
          name="deceasedOn"
          mode="date"
          label={t("animals.fields.deceasedOn")}
        />
      </Card>
      {consequences.length > 0 && <Notice icon={CalendarX} title={consequences.join(" ")} />}
    </FormScreen>
  );
}

export function MarkDeceasedScreen({ animalId }: { animalId: string }): ReactNode {
  const animal = useRecord("animals", animalId);
  return animal && !animal.deletedAt ? <MarkDeceasedForm animal={animal} /> : <NotFoundScreen />;
}
