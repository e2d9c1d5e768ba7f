import type { FileRetention, FileStore } from "@faunaday/shared/offline/storage/FileStore";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import { AppState } from "react-native";

import { downloadFile } from "./downloads";

export function openNativeFileStore(namespace: string, retention: FileRetention): FileStore {
  const directory = new Directory(
    retention === "durable" ? Paths.document : Paths.cache,
    "media",
    namespace,
  );

  return {
    async findUri(name) {
      const file = new File(directory, name);
      return file.exists ? file.uri : undefined;
    },

    async importFile(name, { uri }) {
      directory.create({ intermediates: true, idempotent: true });
      const source = new File(uri);
      const destination = new File(directory, name);
      // A file in the app's own directories is moved, because sign-out would not erase a copy.
      const isOwnFile = [Paths.cache, Paths.document].some((root) => uri.startsWith(root.uri));
      await (isOwnFile ? source.move(destination, { overwrite: true }) : source.copy(destination));
    },

    async downloadFile(name, request, onProgress) {
      directory.create({ intermediates: true, idempotent: true });
      // The final move is atomic, so a process kill cannot leave a truncated file at name.
      const partialFile = new File(directory, `${name}.partial`);
      await downloadFile(request, partialFile, onProgress);
      await partialFile.move(new File(directory, name), { overwrite: true });
    },

    uploadFile(name, { url, headers, fields, signal, onProgress }) {
      return new File(directory, name).upload(url, {
        uploadType: UploadType.MULTIPART,
        // iOS can postpone a background session's transfer that starts while the app is not active.
        sessionType: AppState.currentState === "active" ? "background" : "foreground",
        fieldName: "file",
        parameters: fields,
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
      });
    },

    async listFiles() {
      const entries = directory.exists ? directory.list() : [];
      return entries
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          name: file.name,
          sizeBytes: file.size,
          modifiedAtMs: file.lastModified ?? 0,
        }));
    },

    async removeFile(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },

    async clearFiles() {
      if (directory.exists) directory.delete();
    },
  };
}
