import { t } from "@faunaday/shared/i18n/translate";
import BookOpen from "lucide-react-native/icons/book-open";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { reportOutcome } from "@/stores/feedback";
import { useMediaFile } from "@/stores/media";
import { useRuntime } from "@/stores/runtime";
import { useWorkspace } from "@/stores/workspace";

import { buildDeviceFile } from "../mediaActions";
import { DownloadStatus, FileSummary } from "./FileSummary";
import type { ViewerPageProps } from "./ViewerPage";

export function DocumentPage({ media, onSwipeLockChange }: ViewerPageProps): ReactNode {
  const { PdfView, openFile } = useRuntime().services;
  const { cache } = useWorkspace();
  const [isOpen, setIsOpen] = useState(false);
  const file = useMediaFile(media, "original");
  const { uri } = file;

  function openDocument(fileUri: string): void {
    if (PdfView) {
      setIsOpen(true);
      onSwipeLockChange(true);
    } else {
      void reportOutcome(openFile(buildDeviceFile(cache, media, fileUri)));
    }
  }

  if (isOpen && PdfView && uri) return <PdfView uri={uri} />;
  return (
    <FileSummary media={media}>
      {uri ? (
        <Button label={t("media.viewer.open")} icon={BookOpen} onPress={() => openDocument(uri)} />
      ) : (
        <DownloadStatus file={file} />
      )}
    </FileSummary>
  );
}
