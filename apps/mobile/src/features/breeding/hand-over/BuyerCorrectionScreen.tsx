import {
  createBuyerCorrectionSchema,
  getBuyerInput,
  type BuyerCorrectionValues,
} from "@faunaday/shared/domains/breeding/schemas/buyer";
import { listLikelyBuyers } from "@faunaday/shared/domains/breeding/selectors/buyers";
import { buildBuyerCorrection } from "@faunaday/shared/domains/workflows/actions/handOver";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { FormProvider } from "react-hook-form";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useWorkspace } from "@/stores/workspace";

import { BuyerFields } from "../buyers/BuyerFields";

function BuyerCorrectionForm({ animal }: { animal: AnimalRead }): ReactNode {
  const { cache, userId } = useWorkspace();
  const editor = useRecordEditor("animals", animal.id, ["buyerId"]);
  const rejectedRecord = editor.isCorrection ? editor.initialRecord : undefined;
  const form = useSchemaForm(createBuyerCorrectionSchema(animal.buyerId), {
    ...getBuyerInput(cache, rejectedRecord?.buyerId),
    buyerCorrectionReason: rejectedRecord?.buyerCorrectionReason ?? "",
  });
  const buyer = useRecord("clients", animal.buyerId);
  const likelyBuyers = useCacheSelector(() => listLikelyBuyers(cache, animal));
  const effect = animal.clientId === animal.buyerId ? "movesAnimal" : "keepsOwner";

  async function saveCorrection(values: BuyerCorrectionValues): Promise<void> {
    // A rejected correction is requeued at the end, because a new buyer must be created first.
    await editor.saveMutation(undefined, ...buildBuyerCorrection(cache, animal, values, userId));
    showSnackbar(t("breeding.handOver.correction.saved"));
    goBack();
  }

  return (
    <FormScreen
      title={t("breeding.handOver.correction.title")}
      subtitle={animal.name}
      form={form}
      draftKey={`buyer-correction:${animal.id}`}
      onSubmit={saveCorrection}
    >
      <Notice
        icon={Info}
        tone="accent"
        title={t("breeding.handOver.handedOverTo", { buyer: formatClientName(buyer) })}
        message={t(`breeding.handOver.correction.${effect}`, { name: animal.name })}
      />
      <FormProvider {...form}>
        <BuyerFields suggestedClients={likelyBuyers} />
      </FormProvider>
      <Card>
        <TextField
          control={form.control}
          name="buyerCorrectionReason"
          label={t("breeding.handOver.correction.reason")}
          hint={t("breeding.handOver.correction.reasonHint")}
        />
      </Card>
    </FormScreen>
  );
}

export function BuyerCorrectionScreen({ animalId }: { animalId: string }): ReactNode {
  const animal = useRecord("animals", animalId);
  return animal?.buyerId ? <BuyerCorrectionForm animal={animal} /> : <NotFoundScreen />;
}
