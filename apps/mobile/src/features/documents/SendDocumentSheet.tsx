import {
  DOCUMENT_TYPES,
  type AnimalDocument,
} from "@faunaday/shared/domains/workflows/selectors/documents";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead, DocumentKind } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";

import { BottomSheet, type SheetProps } from "@/components/ui/BottomSheet";
import { ChipGroup } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";

import { SendActions } from "./SendActions";

interface SendDocumentSheetProps extends SheetProps {
  animal: AnimalRead;
  /** With several, the user chooses one. */
  kinds: readonly [DocumentKind, ...DocumentKind[]];
  /** What the documents are about, such as a report. Defaults to the animal. */
  recordId?: string;
}

/** Says what one of an animal's PDFs includes, and shares it or emails it to the owner. */
export function SendDocumentSheet({
  animal,
  kinds,
  recordId,
  ...sheetProps
}: SendDocumentSheetProps): ReactNode {
  const [selectedKind, setSelectedKind] = useState<DocumentKind>();
  const kind = selectedKind && kinds.includes(selectedKind) ? selectedKind : kinds[0];
  const document: AnimalDocument = { kind, animal, recordId: recordId ?? animal.id };
  const { title, description } = DOCUMENT_TYPES[kind];
  const hasChoice = kinds.length > 1;

  return (
    <BottomSheet {...sheetProps} title={t(hasChoice ? "documents.sendDocument" : title)}>
      {hasChoice && (
        <ChipGroup
          label={t("documents.document")}
          options={kinds.map((value) => ({
            value,
            label: t(DOCUMENT_TYPES[value].choiceLabel ?? DOCUMENT_TYPES[value].title),
          }))}
          value={kind}
          onChange={setSelectedKind}
        />
      )}
      <Text variant="secondary">{t(description)}</Text>
      <SendActions document={document} onDone={sheetProps.onClose} />
    </BottomSheet>
  );
}
