import { openDemoAccount } from "../accounts";
import type { SceneGroup } from "../scene";

async function prepareAccount(request) {
  const { login, findRecordId } = await openDemoAccount(request, "ana@example.com");
  const animalId = await findRecordId("/animals", ({ name }) => name === "Willow");
  const stayId = await findRecordId(
    "/stays",
    (stay) => stay.animalId === animalId && stay.status === "in",
  );
  const entryId = await findRecordId("/diary-entries", (entry) => entry.stayId === stayId);
  const boxId = await findRecordId("/boxes", ({ name }) => name === "Play room");
  return { login, parameters: { animalId, stayId, entryId, boxId } };
}

export const kennel: SceneGroup = {
  name: "kennel",
  prepareAccount,
  scenes: [
    { name: "home", path: "/" },
    { name: "home-offline", path: "/", isOffline: true },
    { name: "boxes", path: "/boxes?stayId={stayId}" },
    { name: "animal", path: "/animals/{animalId}" },
    { name: "stay", path: "/stays/{stayId}" },
    { name: "stay-menu", path: "/stays/{stayId}", buttons: ["More actions"] },
    { name: "stay-extend", path: "/stays/{stayId}", buttons: ["More actions", "Extend stay"] },
    { name: "stay-move", path: "/stays/{stayId}", buttons: ["More actions", "Move box"] },
    { name: "stay-check-out", path: "/stays/{stayId}", buttons: [/^Check out/] },
    { name: "stay-edit", path: "/stays/{stayId}/edit" },
    { name: "stay-new", path: "/stays/new" },
    { name: "diary-shortcut", path: "/stays/{stayId}", buttons: ["Meal"] },
    { name: "diary-new", path: "/diary-entries/new?stayId={stayId}" },
    { name: "diary-edit", path: "/diary-entries/{entryId}/edit" },
    { name: "register", path: "/register" },
    { name: "box-settings", path: "/settings/boxes" },
    { name: "box-new", path: "/settings/boxes/new" },
    { name: "box-series", path: "/settings/boxes/series" },
    { name: "box-edit", path: "/settings/boxes/{boxId}/edit" },
  ],
};
