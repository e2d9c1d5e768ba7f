import { AxiosError } from "axios";

import { buildMedia, JPEG_BYTES } from "./mediaFiles";
import { createMemoryPlatform } from "./memoryPlatform";
import { addMedia } from "../../src/domains/records/actions/media";
import { Workspace } from "../../src/offline/session/Workspace";
import { detectMimeType } from "../../src/offline/uploads/mediaLimits";

const getToken = async () => "token";

/** A workspace on memory storage, with a fake server that keeps media records and nothing else. */
export class MediaDevice {
  isOnline = true;
  /** When set, the server rejects every mutation with this code. */
  rejectionCode;
  serverMediaById = new Map();
  syncVersion = 0;
  requestPaths = [];
  platform = createMemoryPlatform({ httpAdapter: (request) => this.answerRequest(request) });
  fileSystem = this.platform.fileSystem;
  sendUpload = jest.fn(async (request) => this.acceptUpload(request));
  fetchDownload = jest.fn(async () => JPEG_BYTES);
  workspace: Workspace;

  async launchApp() {
    this.workspace?.stopSync();
    Object.assign(this.fileSystem, {
      sendUpload: this.sendUpload,
      fetchDownload: this.fetchDownload,
    });
    this.workspace = new Workspace({
      platform: this.platform,
      tokens: {
        getAccessToken: getToken,
        getFreshAccessToken: getToken,
        refreshAccessToken: getToken,
      },
      userId: "user-1",
      orgId: "org-1",
      onAccessDenied: jest.fn(),
    });
    await this.workspace.syncWorkspace();
    await flushTasks();
  }

  async addFile(bytes = JPEG_BYTES, target = {}) {
    const pickedFile = this.fileSystem.addPickedFile("walk", bytes);
    const file = await this.workspace.uploadQueue.importFile(pickedFile.uri, {
      ...pickedFile,
      mimeType: detectMimeType(bytes),
    });
    await addMedia(this.workspace, [file], { animalId: "animal-1", ...target });
    await flushTasks();
    return file;
  }

  saveServerMedia(fields) {
    this.syncVersion += 1;
    const media = {
      ...this.serverMediaById.get(fields.id),
      ...fields,
      syncVersion: this.syncVersion,
    };
    this.serverMediaById.set(fields.id, buildMedia(media));
  }

  acceptUpload({ fields: { id } }) {
    this.saveServerMedia({ id, uploadState: "uploaded" });
    return { status: 201, body: JSON.stringify(this.serverMediaById.get(id)) };
  }

  async answerRequest(config) {
    if (!this.isOnline) throw new AxiosError("Network Error");
    this.requestPaths.push(config.url);
    if (config.url === "/sync/changes") return { status: 200, data: this.buildFeedPage(), config };
    if (this.rejectionCode) {
      const response = { status: 409, data: { code: this.rejectionCode, message: "Rejected" } };
      throw new AxiosError("Request failed", undefined, config, undefined, response);
    }
    if (config.url === "/media/pending")
      this.saveServerMedia({ ...JSON.parse(config.data), uploadState: "pending" });
    const headers = { "x-sync-version": String(this.syncVersion) };
    return { status: 200, data: {}, headers, config };
  }

  buildFeedPage() {
    return {
      changes: { media: [...this.serverMediaById.values()] },
      cursor: String(this.syncVersion),
      syncVersion: this.syncVersion,
      hasMore: false,
      serverTime: new Date().toISOString(),
    };
  }
}

/** Flushes the pending promises without advancing the clock. Requires fake timers. */
export function flushTasks() {
  return jest.advanceTimersByTimeAsync(0);
}

export async function launchMediaDevice() {
  jest.useFakeTimers();
  const device = new MediaDevice();
  await device.launchApp();
  return device;
}
