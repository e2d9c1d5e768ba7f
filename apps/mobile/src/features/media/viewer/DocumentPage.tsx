import { t } from "@faunaday/shared/i18n/translate";
import type { MediaRead } from "@faunaday/shared/types/api";
import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { reportOutcome } from "@/stores/feedback";
import { useMediaFile } from "@/stores/media";
import { useRuntime } from "@/stores/runtime";
import { useWorkspace } from "@/stores/workspace";

import { buildDeviceFile } from "../mediaActions";
import { DownloadStatus, FileSummary } from "./FileSummary";

export function DocumentPage({ media }: { media: MediaRead }): ReactNode {
  const { services } = useRuntime();
  const { cache } = useWorkspace();
  const file = useMediaFile(media, "original");
  const { uri } = file;

  return (
    <FileSummary media={media}>
      {uri ? (
        <Button
          label={t("media.viewer.open")}
          icon={ExternalLink}
          onPress={() => reportOutcome(services.openFile(buildDeviceFile(cache, media, uri)))}
        />
      ) : (
        <DownloadStatus file={file} />
      )}
    </FileSummary>
  );
}
