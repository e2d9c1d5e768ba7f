import { createBusiness } from "./createBusiness";
import { getButton } from "../../support/app";
import {
  addMedia,
  chooseFiles,
  DOCUMENT,
  PHOTO,
  recordVideo,
  uploadMedia,
} from "../../support/media";
import { getLogin } from "../accounts";
import type { SceneGroup } from "../scene";

const MEDIA_PATH = "/animals/{emptyAnimalId}/media";
const IMPORT_PATH = "/settings/import";

async function prepareAccount(request) {
  const { owner } = await createBusiness(request);
  const { id: animalId, clientId } = await owner.createAnimal();
  const pairId = crypto.randomUUID();
  for (const tag of ["before", "after"]) await uploadMedia(owner, PHOTO, { animalId, tag, pairId });
  const parameters = {
    animalId,
    emptyAnimalId: (await owner.createAnimal({ clientId, name: "Olive", species: "cat" })).id,
  };
  return { login: getLogin(owner), parameters };
}

/** Waits for the snackbar to close, since axe misjudges the contrast of fading text. */
async function addMediaAndWait(page, ...pickedFiles) {
  await addMedia(page, ...pickedFiles);
  const snackbar = page.getByText(/added to Olive’s record/i);
  await snackbar.waitFor();
  await snackbar.waitFor({ state: "detached" });
}

const addVideo = async (page) => addMediaAndWait(page, await recordVideo(page));

async function addRejectedPhoto(page) {
  await page.route("/media", (route) =>
    route.fulfill({ status: 403, json: { code: "permission_denied", message: "" } }),
  );
  await addMediaAndWait(page, PHOTO);
  await getButton(page, "Retry walk.jpg").waitFor();
}

function chooseSpreadsheet(page, text) {
  const file = { name: "clients.csv", mimeType: "text/csv", buffer: Buffer.from(text) };
  return chooseFiles(getButton(page, "Choose a file"), file);
}

const chooseInvalidSpreadsheet = (page) =>
  chooseSpreadsheet(
    page,
    "Client,Email,Animal,Species,Weight (kg)\nAna Rossi,none,Pippo,dog,heavy\n",
  );

/** The states of media and imports. The scenes that add files follow the empty state. */
export const files: SceneGroup = {
  name: "files",
  prepareAccount,
  scenes: [
    { name: "media-empty", path: MEDIA_PATH },
    { name: "media-compare", path: "/animals/{animalId}/before-after", buttons: ["Compare"] },
    { name: "media-delete", path: "/animals/{animalId}/media", buttons: ["After photo", "Delete"] },
    {
      name: "photo-offline",
      path: "/animals/{animalId}/media",
      isOffline: true,
      buttons: ["Before photo"],
    },
    {
      name: "export-running",
      stalledPath: "/export",
      path: "/settings/export",
      buttons: ["Download everything"],
    },
    {
      name: "media-unsupported",
      path: MEDIA_PATH,
      interact: (page) =>
        addMedia(page, { name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from("Notes") }),
      expectedText: "A file wasn’t added",
    },
    {
      name: "upload-pending",
      path: MEDIA_PATH,
      isOffline: true,
      interact: (page) => addMediaAndWait(page, PHOTO, DOCUMENT),
      expectedText: "Pending",
    },
    {
      name: "upload-failed",
      path: MEDIA_PATH,
      interact: addRejectedPhoto,
      buttons: ["walk.jpg · Failed"],
    },
    {
      name: "upload-failed-sync",
      path: MEDIA_PATH,
      interact: addRejectedPhoto,
      buttons: ["Back", "Sync: Needs attention"],
    },
    {
      name: "video",
      path: MEDIA_PATH,
      interact: addVideo,
      buttons: [/^trot\.mp4/],
    },
    {
      name: "video-playback",
      path: MEDIA_PATH,
      interact: addVideo,
      buttons: [/^trot\.mp4/, "Play video"],
    },
    {
      name: "import-empty-file",
      path: IMPORT_PATH,
      interact: (page) => chooseSpreadsheet(page, "\n"),
      expectedText: "This file has no rows to import.",
    },
    {
      name: "import-problems",
      path: IMPORT_PATH,
      interact: chooseInvalidSpreadsheet,
      buttons: ["Continue"],
    },
    {
      name: "import-leave",
      path: IMPORT_PATH,
      interact: chooseInvalidSpreadsheet,
      buttons: ["Continue", "Close"],
    },
    {
      name: "import-undone",
      path: IMPORT_PATH,
      interact: chooseInvalidSpreadsheet,
      buttons: ["Continue", "Import", "Undo import", "Remove them"],
      expectedText: "Import undone",
    },
    {
      name: "import-running",
      stalledPath: "/imports",
      path: IMPORT_PATH,
      interact: chooseInvalidSpreadsheet,
      buttons: ["Continue", "Import"],
    },
  ],
};
