import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import Send from "lucide-react-native/icons/send";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { SendDocumentSheet } from "@/features/documents/SendDocumentSheet";

export function SendReportButton({
  reportId,
  animal,
}: {
  reportId: string;
  animal: AnimalRead;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t("visitReports.send")}
        icon={Send}
        className="flex-1"
        onPress={() => setIsOpen(true)}
      />
      <SendDocumentSheet
        animal={animal}
        kinds={["visit_report"]}
        recordId={reportId}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
