import type { DeviceLocale } from "@faunaday/shared/formatters/locale";
import type { AuthorisedRequest } from "@faunaday/shared/offline/storage/FileStore";
import type { SyncPlatform } from "@faunaday/shared/offline/storage/platform";
import type { Theme } from "@faunaday/shared/types/api";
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

export interface OverlayProps {
  label: string;
  /** False during the exit animation of children. */
  isOpen?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** A pending navigation by the browser's Back or Forward button. */
export interface HistoryTraversal {
  /** A page may cancel one traversal per user interaction. */
  isCancellable: boolean;
  cancelTraversal(): void;
  /** Completes a cancelled traversal. */
  resumeTraversal(): void;
}

export type HapticKind = "success" | "error" | "dragStart" | "selection";

export type Unsubscribe = () => void;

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

/**
 * Everything that differs between the phone and the browser, injected by the entry point. An
 * optional member is absent on a platform that does not need it.
 */
export interface PlatformServices extends SyncPlatform {
  locale: DeviceLocale;
  /** Whether Tab moves the focus and Enter submits a form. */
  hasHardwareKeyboard: boolean;
  hasPullToRefresh: boolean;
  /** Whether the share sheet accepts text together with a file. */
  canShareCaption: boolean;
  /** The factor of the user's text size setting that React Native does not apply itself. */
  textScale: number;
  screenPresentation: "card" | "transparentModal";
  /** Renders children as a modal layer. Back and Escape call onDismiss. */
  Overlay: ComponentType<OverlayProps>;
  /** Opens the platform's date or time picker when children is pressed. */
  DateTimeTrigger: ComponentType<DateTimeTriggerProps>;
  /** Fills its parent with the first frame of a video on the device. */
  VideoStill: ComponentType<{ uri: string }>;
  /** If absent, a PDF is passed to openFile. */
  PdfView?: ComponentType<{ uri: string }>;
  /** Calls listener when the app returns to the foreground or connectivity changes. */
  addResumeListener(listener: () => void): void;
  /** Also true during a launch by the background task, which renders no screen. */
  isInBackground?(): boolean;
  /** Calls listener when Escape is pressed while no overlay is open. */
  addEscapeListener?(listener: () => void): Unsubscribe;
  /** As with Android's BackHandler, the most recently added listener has priority. */
  addHistoryListener?(listener: (traversal: HistoryTraversal) => void): Unsubscribe;
  /** Prevents touch scrolling, which would cancel a drag gesture, until the result is called. */
  suspendTouchScroll?(): () => void;
  /** Applies theme to the keyboard and the system's pickers. */
  setSystemTheme?(theme: Theme): void;
  /** Downloads a file from the server, then offers to share or save it. */
  shareDownload(request: DownloadRequest): Promise<void>;
  /** Resolves "copied" if there is no share sheet and text was written to the clipboard. */
  shareText(text: string): Promise<"shared" | "copied">;
  /** Accepts any file type. Resolves undefined if the user cancels. */
  pickDocument(): Promise<PickedDocument | undefined>;
  /** Resolves to no files if the user cancels. Rejects with PermissionDeniedError without access. */
  pickMedia(request: MediaPickRequest): Promise<PickedFile[]>;
  /** Returns the result of a picker that was open when the system killed the app. */
  recoverPickedMedia(): Promise<PickedFile[]>;
  /** Scales a picked image down to maxSideLength pixels, and resolves to its PNG in Base64. */
  encodePng(uri: string, maxSideLength: number): Promise<string>;
  /** caption is omitted unless canShareCaption is true. */
  shareFile(file: DeviceFile, caption?: string): Promise<void>;
  /** Shows the file outside the app. */
  openFile(file: DeviceFile): Promise<void>;
  /** Opens pendingUrl once it resolves. Must be called synchronously from a press handler. */
  openPage(pendingUrl: Promise<string>): Promise<void>;
  /** Opens the app store on a phone. A browser reloads with the latest build. */
  openAppUpdate(): Promise<void>;
  playHaptic(kind: HapticKind): void;
}
