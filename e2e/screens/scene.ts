import type { APIRequestContext, Page } from "@playwright/test";

import type { ApiUser } from "../support/api";

/** One screen, sheet or dialog in one state. The fields are applied in this order. */
export interface Scene {
  name: string;
  /** An API path whose requests get no response. */
  stalledPath?: string;
  /** An API path whose requests get status 500. */
  failingPath?: string;
  /** Each {placeholder} is replaced with that entry of the account's parameters. */
  path: string;
  isOffline?: boolean;
  /** Any interaction besides buttons. The browser profile is discarded after such a scene. */
  interact?: (page: Page, account: SceneAccount) => Promise<unknown>;
  /** interact stores nothing on the device, so a reload is enough to undo it. */
  keepsProfile?: boolean;
  /** The names of the buttons to press. */
  buttons?: (string | RegExp)[];
  /** Text to wait for, when the state follows a response. */
  expectedText?: string | RegExp;
}

export interface SceneAccount {
  /** Without it, the scenes are opened signed out. */
  login?: { email: string; password: string; organisationName?: string };
  /** Lets a scene act as another device. */
  user?: ApiUser;
  parameters?: Record<string, string>;
}

/** Scenes that share an account and a browser profile. None of them may change the demo data. */
export interface SceneGroup {
  name: string;
  prepareAccount: (request: APIRequestContext) => Promise<SceneAccount>;
  /** The server renders these pages, so their paths are not under /app. */
  isServerRendered?: boolean;
  locale?: string;
  fontScale?: number;
  scenes: Scene[];
}
