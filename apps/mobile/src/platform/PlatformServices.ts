import type { DeviceLocale } from "@faunaday/shared/formatters/locale";
import type { AuthorisedRequest } from "@faunaday/shared/offline/session/Workspace";
import type { SyncPlatform } from "@faunaday/shared/offline/storage/platform";
import type { ComponentType, ReactNode } from "react";

import type { MediaPickRequest, PickedFile } from "./mediaPicking";

export interface DateTimeTriggerProps {
  mode: "date" | "time";
  /** "YYYY-MM-DD" or "HH:mm"; empty when nothing is chosen. */
  value: string;
  label: string;
  onChange: (value: string) => void;
  children: ReactNode;
}

export interface DownloadRequest extends AuthorisedRequest {
  fileName: string;
  mimeType: string;
}

export interface DeviceFile {
  /** From a FileStore. */
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  appendTo(formData: FormData, fieldName: string): void;
}

/** Everything that differs between the phone and the browser. An entry point hands one in. */
export interface PlatformServices extends SyncPlatform {
  locale: DeviceLocale;
  /** Wraps a field's face, and opens the platform's own picker when it is pressed. */
  DateTimeTrigger: ComponentType<DateTimeTriggerProps>;
  /** Present where a PDF can be shown inside the app. Elsewhere it goes to openFile. */
  PdfView?: ComponentType<{ uri: string }>;
  /** Calls listener when the app returns to the foreground or connectivity changes. */
  addResumeListener(listener: () => void): void;
  /** Downloads a file from the server, then offers to share or save it. */
  shareDownload(request: DownloadRequest): Promise<void>;
  /** Resolves "copied" where there is no share sheet and the text went to the clipboard. */
  shareText(text: string): Promise<"shared" | "copied">;
  /** Accepts any file type. Resolves undefined if the user cancels. */
  pickDocument(): Promise<PickedDocument | undefined>;
  /** Resolves to no files if the user cancels. Rejects with PermissionDeniedError without access. */
  pickMedia(request: MediaPickRequest): Promise<PickedFile[]>;
  /** Returns the result of a picker that was open when the system killed the app. */
  recoverPickedMedia(): Promise<PickedFile[]>;
  shareFile(file: DeviceFile): Promise<void>;
  /** Shows the file outside the app. */
  openFile(file: DeviceFile): Promise<void>;
  /** Opens a web page whose URL is still being requested. Call it while handling a press. */
  openPage(pendingUrl: Promise<string>): Promise<void>;
  playSuccessHaptic(): void;
}
