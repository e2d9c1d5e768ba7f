import { serialiseCacheUpdate } from "@faunaday/shared/offline/cache/cacheStorage";
import { listCacheEntries } from "@faunaday/shared/offline/cache/RecordCache";
import { createMemoryPlatform } from "@faunaday/shared/testing/memoryPlatform";
import {
  buildLocation,
  buildMembership,
  buildOrganisation,
  buildTreatmentType,
} from "@faunaday/shared/testing/records";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { NativeDateTimeTrigger } from "@/platform/native/NativeDateTimeTrigger";
import { NativeOverlay } from "@/platform/native/NativeOverlay";
import { useFeedback } from "@/stores/feedback";
import { createRuntime, RuntimeContext } from "@/stores/runtime";

import { TEST_ROUTES } from "./testRoutes";

/** Tuesday, 09:00 at the test location. */
export const NOW = "2027-05-04T07:00:00Z";

function createFakeServices() {
  return {
    ...createMemoryPlatform(),
    locale: {
      languageTag: "en-GB",
      uses24HourClock: true,
      firstWeekday: 0,
      timezone: "America/Los_Angeles",
    },
    hasHardwareKeyboard: false,
    hasPullToRefresh: true,
    textScale: 1,
    screenPresentation: "card",
    Overlay: NativeOverlay,
    DateTimeTrigger: NativeDateTimeTrigger,
    VideoStill: () => null,
    addResumeListener: jest.fn(),
    shareDownload: jest.fn(),
    shareText: jest.fn(),
    pickDocument: jest.fn(),
    pickMedia: jest.fn().mockResolvedValue([]),
    recoverPickedMedia: jest.fn().mockResolvedValue([]),
    canShareCaption: true,
    shareFile: jest.fn(),
    openFile: jest.fn(),
    openPage: jest.fn(),
    playHaptic: jest.fn(),
  };
}

async function storeSignedInState(services, records) {
  const changes = {
    organisations: [buildOrganisation()],
    locations: [buildLocation()],
    memberships: [buildMembership()],
    treatmentTypes: [buildTreatmentType()],
    ...records,
  };
  const user = {
    id: "user-1",
    email: "owner@example.org",
    displayName: "Maya Ortiz",
    theme: "system",
  };
  const state = {
    organisations: changes.organisations,
    storedOrgIds: ["org-1"],
    activeOrgId: "org-1",
  };

  await services.credentialStore.writeCredentials({
    accessToken: "access",
    refreshToken: "refresh",
    user,
  });
  await services.openStore("user-1.account").writeEntries([["state", JSON.stringify(state)]]);
  const cacheEntries = serialiseCacheUpdate({
    entries: listCacheEntries(changes),
    cacheId: "cache-1",
    position: {
      cursor: "cursor",
      syncVersion: 1,
      latestSyncVersion: 1,
      historyCutoffDate: null,
      publicUrl: "https://faunaday.example.com",
      isFirstSyncComplete: true,
    },
  });
  await services.openStore("user-1.org-1.cache").writeEntries(cacheEntries);
}

/** Renders the whole app at url, offline, on a device whose cache holds records. */
export async function renderApp(
  url,
  { records = {}, isSignedIn = true, serviceOverrides = {} } = {},
) {
  const services = { ...createFakeServices(), ...serviceOverrides };
  if (isSignedIn) await storeSignedInState(services, records);
  useFeedback.setState({ dialogs: [], snackbar: undefined });

  const runtime = createRuntime(services);
  renderRouter(TEST_ROUTES, {
    initialUrl: url,
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  jest.setSystemTime(new Date(NOW));
  await act(() => runtime.sessions.resumeSync());

  const workspace = runtime.sessions.session?.getWorkspace("org-1");
  return {
    services,
    workspace,
    listQueuedRequests: () => workspace.queue.mutations.map(({ request }) => request),
  };
}

/** Merges changes into the cache, as a pull of another device's edit does. */
export function receiveRecords(workspace, changes) {
  return act(() => workspace.cache.mergeServerRecords(listCacheEntries(changes)));
}

export async function pressControl(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export async function fillField(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}
