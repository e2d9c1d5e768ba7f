import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";

import type { UploadStatus } from "./useUploadStatus";

export function UploadBadge({
  status: { label, tone, icon, progress },
}: {
  status: UploadStatus;
}): ReactNode {
  const text =
    progress === undefined
      ? label
      : t("media.status.percentage", { percentage: Math.floor(progress * 100) });
  return <Badge label={text} tone={tone} icon={icon} />;
}
