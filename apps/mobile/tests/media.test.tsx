import { buildMedia, HEIC_BYTES, MP4_BYTES, PDF_BYTES } from "@faunaday/shared/testing/mediaFiles";
import { createMemoryPlatform } from "@faunaday/shared/testing/memoryPlatform";
import {
  buildAnimal,
  buildAppointment,
  buildClient,
  buildRecord,
} from "@faunaday/shared/testing/records";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { useVideoPlayer } from "expo-video";

import { PICK_TARGET_KEY } from "@/features/media/usePickFiles";

import { pressControl, renderApp } from "./support/renderApp";

const GRID_URL = "/animals/animal-1/media";

function renderWithAnimal(url, records = {}, serviceOverrides = {}) {
  return renderApp(url, {
    records: { clients: [buildClient()], animals: [buildAnimal()], ...records },
    serviceOverrides,
  });
}

async function addFiles(services, ...pickedFiles) {
  services.pickMedia.mockResolvedValueOnce(pickedFiles);
  await pressControl("Add media");
  await pressControl("Choose files");
}

test("files added offline show as pending", async () => {
  const { services } = await renderWithAnimal(GRID_URL);

  await addFiles(
    services,
    services.addPickedFile("walk.jpg"),
    services.addPickedFile("scan.pdf", PDF_BYTES),
  );

  expect(screen.getAllByRole("button", { name: /^(walk.jpg|scan.pdf) · Pending$/ })).toHaveLength(
    2,
  );
});

test("an oversized photo is skipped, and the other files are queued", async () => {
  const { services, listQueuedRequests } = await renderWithAnimal(GRID_URL);
  const oversizedPhoto = { ...services.addPickedFile("huge.jpg"), sizeBytes: 26 * 1024 * 1024 };

  await addFiles(services, oversizedPhoto, services.addPickedFile("walk.jpg"));

  expect(screen.getByText("huge.jpg is 26 MB. The limit is 25 MB.")).toBeVisible();
  expect(listQueuedRequests()).toMatchObject([{ body: { fileName: "walk.jpg" } }]);
});

test("HEIC bytes with a JPEG name are not queued", async () => {
  const { services, listQueuedRequests } = await renderWithAnimal(GRID_URL);

  await addFiles(services, services.addPickedFile("walk.jpg", HEIC_BYTES));

  expect(screen.getByText(/walk.jpg isn’t a type we can keep/)).toBeVisible();
  expect(listQueuedRequests()).toEqual([]);
});

test("a photo is added at launch if the system killed the app while the camera was open", async () => {
  const platform = createMemoryPlatform();
  const target = { animalId: "animal-1", tag: "before", pairId: "pair-1" };
  await platform
    .openStore("user-1.org-1.preferences")
    .writeEntries([[PICK_TARGET_KEY, JSON.stringify(target)]]);
  const recoverPickedMedia = async () => [platform.addPickedFile("camera.jpg")];

  const { listQueuedRequests } = await renderWithAnimal(
    "/",
    {},
    { ...platform, recoverPickedMedia },
  );

  await screen.findByText("Added to Biscuit’s record");
  expect(listQueuedRequests()).toMatchObject([{ path: "/media/pending", body: target }]);
});

test("the target is stored while the camera is open", async () => {
  const { services } = await renderWithAnimal(GRID_URL);
  services.pickMedia.mockReturnValueOnce(new Promise(() => {}));
  await pressControl("Add media");

  await pressControl("Take photo");

  expect(services.stores.get("user-1.org-1.preferences").values.get(PICK_TARGET_KEY)).toBe(
    '{"animalId":"animal-1"}',
  );
});

test("one tap each takes the before and after photos of one pair", async () => {
  const { services, listQueuedRequests } = await renderWithAnimal(
    "/calendar/appointments/appointment-1",
    { appointments: [buildAppointment()] },
  );
  services.pickMedia.mockResolvedValue([services.addPickedFile("camera.jpg")]);

  await pressControl("Take before photo");
  await pressControl("Take after photo");

  const [before, after] = listQueuedRequests().map(({ body }) => body);
  expect(before).toMatchObject({
    tag: "before",
    appointmentId: "appointment-1",
    pairId: expect.any(String),
  });
  expect(after).toMatchObject({ tag: "after", pairId: before.pairId });
});

test("a screen reader can move the comparison slider", async () => {
  const media = ["before", "after"].map((tag) => buildMedia({ id: tag, tag, pairId: "pair-1" }));
  await renderWithAnimal("/animals/animal-1", { media });
  await pressControl("Compare");
  const slider = screen.getByLabelText("Before and after slider");

  await act(async () =>
    fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName: "increment" } }),
  );

  expect(slider).toHaveAccessibilityValue({ now: 60 });
});

describe("the viewer", () => {
  test("sets the profile photo", async () => {
    const { listQueuedRequests } = await renderWithAnimal("/media/media-1", {
      media: [buildMedia()],
    });

    await pressControl("Use as profile photo");

    expect(listQueuedRequests()).toMatchObject([
      { path: "/animals/animal-1", body: { profileMediaId: "media-1" } },
    ]);
  });

  test("shows an adjacent file after a deletion", async () => {
    await renderWithAnimal("/media/media-1", {
      media: [buildMedia(), buildMedia({ id: "media-2", fileName: "bath.jpg" })],
    });

    await pressControl("Delete");
    await pressControl("Delete file");

    expect(screen.getByRole("heading", { name: "bath.jpg" })).toBeVisible();
  });

  test("offers no deletion for an attachment of a signed report", async () => {
    await renderWithAnimal("/media/media-1", {
      media: [buildMedia({ visitReportId: "report-1" })],
      visitReports: [
        buildRecord({ id: "report-1", animalId: "animal-1", signedAt: "2027-05-03T12:00:00Z" }),
      ],
    });

    await screen.findByRole("button", { name: "Share" });
    expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
  });

  test("reports that an uncached file requires a connection", async () => {
    await renderWithAnimal("/media/media-1", { media: [buildMedia()] });

    expect(await screen.findByText(/isn’t on this device yet/)).toBeVisible();
  });

  test("plays a video that has not been uploaded yet", async () => {
    const { services } = await renderWithAnimal(GRID_URL);
    await addFiles(services, services.addPickedFile("trot.mp4", MP4_BYTES));
    await pressControl("trot.mp4 · Today · Pending");

    await pressControl("Play video");

    expect(services.fileSystem.readFile(useVideoPlayer.mock.lastCall[0])).toEqual(MP4_BYTES);
  });

  test("shares a file under its own name", async () => {
    const { services } = await renderWithAnimal(GRID_URL);
    await addFiles(services, services.addPickedFile("scan.pdf", PDF_BYTES));
    await pressControl("scan.pdf · Pending");

    await pressControl("Share");

    expect(services.shareFile.mock.lastCall).toMatchObject([
      { fileName: "scan.pdf", mimeType: "application/pdf" },
    ]);
  });
});
