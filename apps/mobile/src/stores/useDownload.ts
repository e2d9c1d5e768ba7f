import { formatBaseName } from "@faunaday/shared/domains/records/formatters/media";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { showError } from "./feedback";
import { useRuntime } from "./runtime";
import { useWorkspace } from "./workspace";

const MIME_TYPES = {
  pdf: "application/pdf",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  zip: "application/zip",
};

export interface Download {
  path: string;
  /** The file's name, without its extension. It may contain anything that a user typed. */
  title: string;
  format: keyof typeof MIME_TYPES;
}

/** Downloads a file that the server builds, then offers to share it. Failures show a dialog. */
export function useDownload(): UseMutationResult<void, Error, Download> {
  const { services } = useRuntime();
  const workspace = useWorkspace();
  return useMutation({
    mutationFn: async ({ path, title, format }) => {
      const request = await workspace.authoriseRequest(path);
      await services.shareDownload({
        ...request,
        fileName: `${formatBaseName(title)}.${format}`,
        mimeType: MIME_TYPES[format],
      });
    },
    onError: (error) => void showError(error),
  });
}
