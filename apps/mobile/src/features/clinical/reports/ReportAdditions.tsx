import type { LineTarget } from "@faunaday/shared/domains/clinical/actions/reportTemplates";
import type { ReportDraft } from "@faunaday/shared/domains/clinical/drafts/ReportDraft";
import { getReportContents } from "@faunaday/shared/domains/clinical/selectors/reportLines";
import { haveSameName } from "@faunaday/shared/domains/records/rules/health";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { AttachmentList } from "@/features/media/AttachmentList";
import { MediaSourceSheet } from "@/features/media/MediaSourceSheet";
import { useAccess } from "@/stores/access";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";

import { ReportLines } from "./ReportLines";

const EDITOR_PATHS = {
  vaccine: "/health-records/new",
  medicine: "/medicines/new",
  weight: "/weight-entries/new",
} as const;

type AdditionKind = keyof typeof EDITOR_PATHS | "attachment";

interface ReportAdditionsProps {
  draft: ReportDraft;
  target: LineTarget;
  /** From the applied templates. Each gets a chip until the report has that medicine. */
  medicineNames: readonly string[];
}

/** A draft's lines and attachments, and the chips that add more. */
export function ReportAdditions({ draft, target, medicineNames }: ReportAdditionsProps): ReactNode {
  const access = useAccess();
  const [isPicking, setIsPicking] = useState(false);
  const { animalId, visitReportId } = target;
  const contents = useCacheSelector((cache) => getReportContents(cache, visitReportId));
  const missingNames = medicineNames.filter(
    (name) => !contents.medicines.some((medicine) => haveSameName(medicine, { name })),
  );

  async function startAddition(kind: AdditionKind, name?: string): Promise<void> {
    // The addition refers to the report, so the report's creation must be queued before it.
    if (!(await reportOutcome(draft.ensureCreated()))) return;
    if (kind === "attachment") setIsPicking(true);
    else router.push({ pathname: EDITOR_PATHS[kind], params: { ...target, name } });
  }

  function renderChip(kind: AdditionKind, name?: string): ReactNode {
    return (
      <Chip
        key={name}
        label={name ?? t(`visitReports.add.${kind}.label`)}
        accessibilityLabel={
          name ? t("visitReports.add.named", { name }) : t(`visitReports.add.${kind}.action`)
        }
        layout="fill"
        leading={<Icon icon={Plus} color="heading" size={15} />}
        onPress={() => void startAddition(kind, name)}
      />
    );
  }

  return (
    <>
      <ReportLines contents={contents} />
      <AttachmentList media={contents.media} />
      <View className="flex-row flex-wrap gap-x-1 gap-y-2">
        {access.clinic && missingNames.map((name) => renderChip("medicine", name))}
        {contents.weightEntries.length === 0 && renderChip("weight")}
        {access.clinic && renderChip("vaccine")}
        {access.clinic && renderChip("medicine")}
        {renderChip("attachment")}
      </View>
      <MediaSourceSheet
        isOpen={isPicking}
        target={{ animalId, visitReportId }}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
