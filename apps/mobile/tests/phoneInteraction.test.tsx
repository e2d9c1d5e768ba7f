/** Behaviour that a browser cannot show: Android Back, screen readers and links to other apps. */
import { t } from "@faunaday/shared/i18n/translate";
import { buildAnimal, buildAppointment, buildClient } from "@faunaday/shared/testing/records";
import { noop } from "es-toolkit";
import { act, render, screen } from "expo-router/testing-library";
import { Suspense, use } from "react";
import { AccessibilityInfo, BackHandler, Linking, Platform } from "react-native";

import { OverlayHost } from "@/components/ui/OverlayHost";
import { NativeOverlay } from "@/platform/native/NativeOverlay";

import { fillField, pressControl, renderApp } from "./support/renderApp";

const records = { clients: [buildClient()], animals: [buildAnimal()] };
const backListeners = new Set();

jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
  backListeners.add(listener);
  return { remove: () => void backListeners.delete(listener) };
});

/** Android calls the newest listener first, and stops at one that returns true. */
function pressHardwareBack() {
  return act(async () => void [...backListeners].reverse().some((listener) => listener()));
}

const unsettledPromise = new Promise(noop);

/** react-native-screens freezes a blurred screen by suspending it. */
function SuspendingChild() {
  return use(unsettledPromise);
}

async function openSheetOverEditedForm() {
  await renderApp("/settings/locations/location-1/edit");
  await fillField(t("onboarding.locationName"), "Mill Lane");
  await pressControl(/^Time zone/);
}

describe("Android Back", () => {
  test("closes a sheet and leaves the form under it open", async () => {
    await openSheetOverEditedForm();

    await pressHardwareBack();

    expect(screen.getByLabelText(t("onboarding.locationName"))).toHaveDisplayValue("Mill Lane");
  });

  test("prompts before discarding the form once its sheet is closed", async () => {
    await openSheetOverEditedForm();

    await pressHardwareBack();
    await pressHardwareBack();

    expect(screen.getByText(t("common.discard.title"))).toBeVisible();
  });

  test("is not consumed by the overlay of a frozen screen", async () => {
    const onDismiss = jest.fn();
    const overlay = <NativeOverlay label="Menu" onDismiss={onDismiss} />;
    render(<Suspense>{overlay}</Suspense>, { wrapper: OverlayHost });
    await act(async () =>
      screen.rerender(
        <Suspense>
          {overlay}
          <SuspendingChild />
        </Suspense>,
      ),
    );

    await pressHardwareBack();

    expect(onDismiss).not.toHaveBeenCalled();
  });
});

describe("a screen reader", () => {
  test("cannot reach the form under a sheet", async () => {
    await openSheetOverEditedForm();

    expect(screen.queryByLabelText(t("onboarding.locationName"))).toBeNull();
  });

  test("is told when a form has invalid fields", async () => {
    await renderApp("/clients/new");

    await pressControl("Save");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      t("validation.checkFields"),
    );
  });
});

test("a home visit opens directions in the phone's maps app", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);
  const appointments = [buildAppointment({ place: "home", address: "Oak Farm" })];
  await renderApp("/", { records: { ...records, appointments } });

  await pressControl("Directions to Biscuit");

  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({ ios: "maps://?daddr=Oak%20Farm", android: "geo:0,0?q=Oak%20Farm" }),
  );
});
