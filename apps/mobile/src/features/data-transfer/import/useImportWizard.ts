import { createImport, MAX_IMPORT_BYTES, previewImport } from "@faunaday/shared/api/imports";
import type { ImportOptions, ImportPreview, ImportSummary } from "@faunaday/shared/types/api";
import { useMutation } from "@tanstack/react-query";
import { isEqual } from "es-toolkit";
import { useState } from "react";

import type { PickedDocument } from "@/platform/PlatformServices";
import { useRuntime } from "@/stores/runtime";
import { useWorkspace } from "@/stores/workspace";

import { OversizedImportError } from "./importErrors";

export type PreviewStepName = "columns" | "questions" | "review";

export interface PreviewedFile {
  file: PickedDocument;
  preview: ImportPreview;
}

export interface ImportWizard {
  /** Undefined until a file has been read. */
  previewedFile?: PreviewedFile;
  stepName: PreviewStepName;
  /** Set once the import has finished. */
  summary?: ImportSummary;
  isReading: boolean;
  isImporting: boolean;
  readError: Error | null;
  importError: Error | null;
  chooseFile: () => void;
  submitOptions: (changedOptions: ImportOptions) => void;
  startImport: () => void;
  showPreviousStep: () => void;
}

/** The import endpoints are stateless, so each request sends the file and all options. */
export function useImportWizard(): ImportWizard {
  const { services } = useRuntime();
  const { http, coordinator } = useWorkspace();
  const [previewedFile, setPreviewedFile] = useState<PreviewedFile>();
  const [stepName, setStepName] = useState<PreviewStepName>("columns");

  const reading = useMutation({ mutationFn: (readFile: () => Promise<void>) => readFile() });
  const importing = useMutation({
    mutationFn: ({ file, preview }: PreviewedFile) =>
      createImport(http, { file, options: preview.options }),
    onSuccess: () => services.playSuccessHaptic(),
    onSettled: () => void coordinator.requestSync(),
  });

  async function readNewFile(): Promise<void> {
    const file = await services.pickDocument();
    if (!file) return;
    if (file.sizeBytes > MAX_IMPORT_BYTES) {
      throw new OversizedImportError(`sizeBytes=${file.sizeBytes} exceeds ${MAX_IMPORT_BYTES}`);
    }
    setPreviewedFile({ file, preview: await previewImport(http, { file, options: {} }) });
    setStepName("columns");
  }

  async function applyOptions(changedOptions: ImportOptions): Promise<void> {
    if (!previewedFile) return;
    const { file, preview: previousPreview } = previewedFile;
    const options = { ...previousPreview.options, ...changedOptions };
    const preview = isEqual(options, previousPreview.options)
      ? previousPreview
      : await previewImport(http, { file, options });
    setPreviewedFile({ file, preview });
    setStepName(stepName === "columns" && preview.questions.length > 0 ? "questions" : "review");
  }

  function showPreviousStep(): void {
    reading.reset();
    importing.reset();
    if (stepName === "columns") setPreviewedFile(undefined);
    const hasQuestions = Boolean(previewedFile?.preview.questions.length);
    setStepName(stepName === "review" && hasQuestions ? "questions" : "columns");
  }

  return {
    previewedFile,
    stepName,
    summary: importing.data,
    isReading: reading.isPending,
    isImporting: importing.isPending,
    readError: reading.error,
    importError: importing.error,
    chooseFile: () => reading.mutate(readNewFile),
    submitOptions: (changedOptions) => reading.mutate(() => applyOptions(changedOptions)),
    startImport: () => previewedFile && importing.mutate(previewedFile),
    showPreviousStep,
  };
}
