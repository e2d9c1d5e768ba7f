import { JPEG_BYTES } from "./mediaFiles";
import { NetworkError } from "../../src/http/errors";
import type { FileStore } from "../../src/offline/storage/FileStore";

const PICKER_DIRECTORY = "memory://picker/";

const failTransfer = (..._parameters) => Promise.reject(new NetworkError("No connection"));

/** A device's files. Unless sendUpload and fetchDownload are replaced, it has no connection. */
export class MemoryFileSystem {
  bytesByUri = new Map<string, Uint8Array>();
  sendUpload = failTransfer;
  fetchDownload = failTransfer;

  /** Adds a file to the picker's cache, and returns the picker's result for it. */
  addPickedFile = (fileName, bytes = JPEG_BYTES) => {
    const uri = PICKER_DIRECTORY + fileName;
    this.bytesByUri.set(uri, bytes);
    return { uri, fileName, sizeBytes: bytes.length, header: bytes };
  };

  purgePickerCache() {
    this.removeDirectory(PICKER_DIRECTORY);
  }

  openFileStore = (namespace, retention): FileStore => {
    const directory = `memory://${retention}/${namespace}/`;
    const { bytesByUri } = this;
    return {
      findUri: async (name) => (bytesByUri.has(directory + name) ? directory + name : undefined),
      importFile: async (name, { uri }) =>
        void bytesByUri.set(directory + name, this.readFile(uri)),
      downloadFile: async (name, request) =>
        void bytesByUri.set(directory + name, await this.fetchDownload(request)),
      uploadFile: async (name, request) =>
        this.sendUpload(request, this.readFile(directory + name)),
      listFiles: async () =>
        this.listUris(directory).map((uri, index) => ({
          name: uri.slice(directory.length),
          sizeBytes: this.readFile(uri).length,
          modifiedAtMs: index,
        })),
      removeFile: async (name) => void bytesByUri.delete(directory + name),
      clearFiles: async () => this.removeDirectory(directory),
    };
  };

  readFile(uri) {
    if (!this.bytesByUri.has(uri)) throw new Error(`uri=${uri} does not exist`);
    return this.bytesByUri.get(uri);
  }

  listUris(directory = "") {
    return [...this.bytesByUri.keys()].filter((uri) => uri.startsWith(directory));
  }

  removeDirectory(directory) {
    for (const uri of this.listUris(directory)) this.bytesByUri.delete(uri);
  }
}
