import { resolveBuyer } from "@faunaday/shared/domains/breeding/actions/buyers";
import {
  buyerVisitSchema,
  getBuyerInput,
  type BuyerVisitValues,
} from "@faunaday/shared/domains/breeding/schemas/buyer";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FormProvider, useController } from "react-hook-form";

import { FormScreen } from "@/components/forms/FormScreen";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { useWorkspace } from "@/stores/workspace";

import { BuyerFields } from "./BuyerFields";
import { VisitedAnimalPicker } from "./VisitedAnimalPicker";

/** An appointment needs an animal and a buyer has none, so this step precedes the editor. */
export function BuyerVisitScreen({ clientId }: { clientId?: string }): ReactNode {
  const workspace = useWorkspace();
  const form = useSchemaForm(buyerVisitSchema, {
    ...getBuyerInput(workspace.cache, clientId),
    animalId: "",
  });
  const { field, fieldState } = useController({ control: form.control, name: "animalId" });

  async function openAppointmentEditor(values: BuyerVisitValues): Promise<void> {
    const buyer = resolveBuyer(values);
    await workspace.saveMutations(buyer.creation);
    router.replace({
      pathname: "/calendar/appointments/new",
      params: { animalId: values.animalId, visitorId: buyer.clientId },
    });
  }

  return (
    <FormScreen
      title={t("breeding.visit.title")}
      form={form}
      draftKey={`buyer-visit:${clientId ?? "new"}`}
      submitLabel={t("breeding.visit.submit")}
      onSubmit={openAppointmentEditor}
    >
      <FormProvider {...form}>
        <BuyerFields />
      </FormProvider>
      <VisitedAnimalPicker
        animalId={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </FormScreen>
  );
}
