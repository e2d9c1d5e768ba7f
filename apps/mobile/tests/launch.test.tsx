import { t } from "@faunaday/shared/i18n/translate";
import { noop } from "es-toolkit";
import { screen } from "expo-router/testing-library";
import { hide as hideSplashScreen } from "expo-splash-screen";

import { pressControl, renderApp } from "./support/renderApp";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

describe("after a render error", () => {
  const DateTimeTrigger = jest.fn();

  beforeEach(async () => {
    jest.spyOn(console, "error").mockImplementation(noop);
    DateTimeTrigger.mockImplementation(() => {
      throw new Error("DateTimeTrigger failed to render");
    });
    await renderApp("/time-off/new", { serviceOverrides: { DateTimeTrigger } });
  });

  afterEach(() => console.error.mockRestore());

  test("the recovery screen is shown", () => {
    expect(screen.getByText(t("common.recovery.title"))).toBeVisible();
  });

  test("retrying renders the app again", async () => {
    DateTimeTrigger.mockReturnValue(null);

    await pressControl(t("common.retry"));

    expect(screen.getByText(t("sync.offlineBanner"))).toBeVisible();
  });
});

describe("when the credentials cannot be read", () => {
  const readCredentials = jest.fn();

  beforeEach(async () => {
    hideSplashScreen.mockClear();
    readCredentials.mockRejectedValue(new Error("User interaction is not allowed"));
    await renderApp("/", {
      isSignedIn: false,
      serviceOverrides: { credentialStore: { readCredentials } },
    });
  });

  test("the splash screen does not cover the recovery screen", () => {
    expect(hideSplashScreen).toHaveBeenCalled();
  });

  test("retrying reads them again", async () => {
    readCredentials.mockResolvedValue(null);

    await pressControl(t("common.retry"));

    expect(screen).toHavePathname("/sign-in");
  });
});

test("Back from a screen that a link opened navigates to Home", async () => {
  await renderApp("/settings/treatments");

  await pressControl("Back");

  expect(screen).toHavePathname("/");
});

test.each([
  { url: "/sign-up", isSignedIn: false },
  { url: "/settings", isSignedIn: true },
])("$url links to the privacy policy", async ({ url, isSignedIn }) => {
  const { services } = await renderApp(url, { isSignedIn });

  await pressControl("Privacy policy");

  expect(await services.openPage.mock.lastCall[0]).toBe("http://localhost/privacy");
});
