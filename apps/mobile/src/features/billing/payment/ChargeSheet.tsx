import { buildChargeCreation } from "@faunaday/shared/domains/billing/actions/ledger";
import { createChargeSchema } from "@faunaday/shared/domains/billing/schemas/amounts";
import { t } from "@faunaday/shared/i18n/translate";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import type { ReactNode } from "react";

import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import type { SheetProps } from "@/components/ui/BottomSheet";
import { useActiveOrganisation } from "@/stores/workspace";

import { AmountField } from "../AmountField";
import { useCurrency } from "../useCurrency";

/** Adds a charge that has no appointment or stay. */
export function ChargeSheet({
  clientId,
  ...sheetProps
}: SheetProps & { clientId: string }): ReactNode {
  const { workspace, location } = useActiveOrganisation();
  const form = useSchemaForm(createChargeSchema(useCurrency()), { description: "", amount: "" });

  return (
    <FormSheet
      {...sheetProps}
      title={t("billing.sheet.addLine")}
      form={form}
      submitLabel={t("billing.charge.submit")}
      onSubmit={({ description, amount }) =>
        workspace.saveMutations(
          buildChargeCreation({
            id: generateId(),
            clientId,
            locationId: location.id,
            animalId: null,
            description,
            amountMinor: amount,
          }),
        )
      }
    >
      <TextField
        control={form.control}
        name="description"
        label={t("billing.charge.description")}
        placeholder={t("billing.charge.placeholder")}
        autoFocus
      />
      <AmountField control={form.control} name="amount" submitsForm />
    </FormSheet>
  );
}
