import {
  getButton,
  getText,
  goOffline,
  goOnline,
  openApp,
  openTab,
  restartOffline,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { addMedia, chooseFiles, DOCUMENT, PHOTO, recordVideo, uploadMedia } from "./support/media";
import { addClientWithAnimal } from "./support/newClient";

async function expectUprightPhoto(image) {
  await expect(image).toHaveJSProperty("naturalWidth", 300);
  await expect(image).toHaveJSProperty("naturalHeight", 400);
}

async function dragToLeftEdge(page, locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 20 });
  await page.mouse.up();
}

/** Uploads files to a new animal, and opens the last of them in the viewer. */
async function openViewer(page, owner, ...files) {
  const animal = await owner.createAnimal();
  let media;
  for (const file of files) media = await uploadMedia(owner, file, { animalId: animal.id });
  await openApp(page, owner, `/media/${media.id}`);
}

const getFullPhoto = (page) => page.getByRole("img", { name: "walk.jpg" });

test("a client and a photo added offline appear on a second device", async ({
  page,
  secondPage,
  owner,
}) => {
  await openApp(secondPage, owner);
  await openApp(page, owner);
  await goOffline(page);

  await addClientWithAnimal(page);
  await getButton(page, /^Biscuit/).click();
  await addMedia(page, PHOTO);
  await expect(getButton(page, "walk.jpg · Pending")).toBeVisible();
  await restartOffline(page);
  await goOnline(page);

  await openTab(secondPage, "Clients");
  await getButton(secondPage, /^Hannah/).click();
  await getButton(secondPage, /^Biscuit/).click();
  await expectUprightPhoto(getButton(secondPage, "walk.jpg").locator("img"));
});

test("an uploaded photo stays viewable offline on the device that added it", async ({
  page,
  owner,
}) => {
  await openApp(page, owner, `/animals/${(await owner.createAnimal()).id}`);
  await addMedia(page, PHOTO);
  await expect(getButton(page, "walk.jpg")).toBeVisible();

  await restartOffline(page);
  await getButton(page, "walk.jpg").click();

  await expectUprightPhoto(getFullPhoto(page));
});

test("a failed upload can be retried from its tile", async ({ page, owner }) => {
  await openApp(page, owner, `/animals/${(await owner.createAnimal()).id}`);
  const rejection = { status: 403, json: { code: "permission_denied", message: "Rejected" } };
  await page.route("/media", (route) => route.fulfill(rejection), { times: 1 });
  await addMedia(page, PHOTO);

  await getButton(page, "Retry walk.jpg").click();

  await owner.pollRecords("/media").toMatchObject([{ uploadState: "uploaded" }]);
});

test("before and after photos from two offline devices form one pair", async ({
  page,
  secondPage,
  owner,
}) => {
  const appointment = await owner.createAppointment();
  for (const [device, label] of [
    [page, "Take before photo"],
    [secondPage, "Take after photo"],
  ]) {
    await openApp(device, owner, `/calendar/appointments/${appointment.id}`);
    await goOffline(device);
    await chooseFiles(getButton(device, label), PHOTO);
  }

  await goOnline(page);
  await goOnline(secondPage);

  await expect(getButton(page, "Compare")).toBeVisible();
});

test("dragging the slider reveals the after photo", async ({ page, owner }) => {
  const { id: animalId } = await owner.createAnimal();
  const pairId = crypto.randomUUID();
  for (const tag of ["before", "after"]) await uploadMedia(owner, PHOTO, { animalId, tag, pairId });
  await openApp(page, owner, `/animals/${animalId}`);
  await getButton(page, "Compare").click();

  await dragToLeftEdge(page, page.getByRole("slider"));

  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuenow", "0");
});

test("swiping in the viewer shows the next file", async ({ page, owner }) => {
  await openViewer(page, owner, DOCUMENT, PHOTO);
  await expectUprightPhoto(getFullPhoto(page));

  await dragToLeftEdge(page, getFullPhoto(page));

  await expect(getText(page, /^2 of 2/)).toBeVisible();
});

test("a double tap zooms a photo", async ({ page, owner }) => {
  await openViewer(page, owner, PHOTO);

  await getFullPhoto(page).dblclick();

  await expect
    .poll(async () => (await getFullPhoto(page).boundingBox()).width)
    .toBeGreaterThan(2 * page.viewportSize().width);
});

test("a video plays in the viewer", async ({ page, owner }) => {
  await openViewer(page, owner, await recordVideo(page));

  await getButton(page, "Play video").click();

  await expect(page.locator("video")).toHaveJSProperty("ended", true);
});

test("a PDF opens in a new tab", async ({ page, browser, owner }) => {
  await openViewer(page, owner, DOCUMENT);
  // Playwright can miss a popup's navigation to a PDF, and the headless shell has no PDF viewer, so
  // its tab never commits the URL. The URL and the tab are therefore read from Chromium's events.
  const pageSession = await page.context().newCDPSession(page);
  const browserSession = await browser.newBrowserCDPSession();
  const { targetInfo: opener } = await pageSession.send("Target.getTargetInfo");
  const openedUrls = [];
  const openerIds = [];
  pageSession.on("Page.windowOpen", ({ url }) => openedUrls.push(url));
  browserSession.on("Target.targetCreated", ({ targetInfo }) =>
    openerIds.push(targetInfo.openerId),
  );
  await pageSession.send("Page.enable");
  await browserSession.send("Target.setDiscoverTargets", { discover: true });

  await getButton(page, "Open PDF").click();

  await expect.poll(() => openedUrls).toEqual([expect.stringMatching(/^blob:/)]);
  await expect.poll(() => openerIds).toContain(opener.targetId);
});
