import { createImport, MAX_IMPORT_BYTES, previewImport } from "@faunaday/shared/api/imports";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import type { ImportOptions, ImportPreview, ImportResult } from "@faunaday/shared/types/api";
import { useMutation } from "@tanstack/react-query";
import { isEqual } from "es-toolkit";
import { useState } from "react";

import type { PickedDocument } from "@/platform/PlatformServices";
import { useRuntime } from "@/stores/runtime";
import { useWorkspace } from "@/stores/workspace";

import { OversizedImportError } from "./importErrors";
import { countQuestions, hasAllAnswers } from "./importQuestions";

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
  result?: ImportResult;
  isReading: boolean;
  isImporting: boolean;
  readError: Error | null;
  importError: Error | null;
  chooseFile: () => void;
  /** Reads the file again, and stays on the current step. */
  changeOptions: (changedOptions: ImportOptions) => void;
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

  const reading = useMutation({ mutationFn: (readFile: () => Promise<unknown>) => readFile() });
  const importing = useMutation({
    mutationFn: ({ file, preview }: PreviewedFile) =>
      createImport(http, { file, options: preview.options }),
    onSuccess: () => services.playHaptic("success"),
    onSettled: () => void coordinator.requestSync(),
  });

  async function readNewFile(): Promise<void> {
    const file = await services.pickDocument();
    if (!file) return;
    if (file.sizeBytes > MAX_IMPORT_BYTES) {
      throw new OversizedImportError(`sizeBytes=${file.sizeBytes} exceeds ${MAX_IMPORT_BYTES}`);
    }
    // With one id, a double tap or a retry is one import and reports all that it added.
    const options = { id: generateId() };
    setPreviewedFile({ file, preview: await previewImport(http, { file, options }) });
    setStepName("columns");
  }

  async function applyOptions(changedOptions: ImportOptions): Promise<ImportPreview | undefined> {
    if (!previewedFile) return undefined;
    const { file, preview: previousPreview } = previewedFile;
    const options = { ...previousPreview.options, ...changedOptions };
    const preview = isEqual(options, previousPreview.options)
      ? previousPreview
      : await previewImport(http, { file, options });
    setPreviewedFile({ file, preview });
    return preview;
  }

  async function showNextStep(changedOptions: ImportOptions): Promise<void> {
    const preview = await applyOptions(changedOptions);
    if (preview) setStepName(hasAllAnswers(preview, preview.options) ? "review" : "questions");
  }

  function showPreviousStep(): void {
    reading.reset();
    importing.reset();
    if (stepName === "columns") setPreviewedFile(undefined);
    const hasQuestions = previewedFile && countQuestions(previewedFile.preview) > 0;
    setStepName(stepName === "review" && hasQuestions ? "questions" : "columns");
  }

  return {
    previewedFile,
    stepName,
    result: importing.data,
    isReading: reading.isPending,
    isImporting: importing.isPending,
    readError: reading.error,
    importError: importing.error,
    chooseFile: () => reading.mutate(readNewFile),
    changeOptions: (changedOptions) => {
      if (!reading.isPending) reading.mutate(() => applyOptions(changedOptions));
    },
    submitOptions: (changedOptions) => reading.mutate(() => showNextStep(changedOptions)),
    startImport: () => previewedFile && importing.mutate(previewedFile),
    showPreviousStep,
  };
}
