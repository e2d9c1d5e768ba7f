import { openDemoAccount } from "../accounts";
import type { SceneGroup } from "../scene";

async function prepareAccount(request) {
  const { login, findRecordId } = await openDemoAccount(request, "ruth@example.com");
  const parameters = {
    litterId: await findRecordId("/litters", ({ name }) => name === "Orchard litter"),
    expectedLitterId: await findRecordId("/litters", ({ bornOn }) => !bornOn),
    newbornLitterId: await findRecordId("/litters", ({ bornOn, name }) => bornOn && !name),
    litterBuyerId: await findRecordId(
      "/litter-buyers",
      ({ preferences }) => preferences === "A boy to work",
    ),
    damId: await findRecordId("/animals", ({ name }) => name === "Tansy"),
    animalId: await findRecordId("/animals", ({ name }) => name === "Gala"),
    buyerId: await findRecordId("/clients", ({ lastName }) => lastName === "Osei"),
    soldAnimalId: await findRecordId("/animals", ({ handedOverOn }) => handedOverOn),
  };
  return { login, parameters };
}

export const breeder: SceneGroup = {
  name: "breeder",
  prepareAccount,
  scenes: [
    { name: "home", path: "/" },
    { name: "litters", path: "/breeding?litterId={litterId}" },
    { name: "litter", path: "/litters/{litterId}" },
    { name: "litter-expected", path: "/litters/{expectedLitterId}" },
    { name: "breeding-tab", path: "/litters" },
    { name: "litter-newborn", path: "/litters/{newbornLitterId}" },
    { name: "litter-birth", path: "/litters/{expectedLitterId}/birth" },
    { name: "litter-young", path: "/litters/{expectedLitterId}/young" },
    { name: "litter-buyers", path: "/litters/{newbornLitterId}/buyers" },
    { name: "litter-buyer", path: "/litter-buyers/{litterBuyerId}/edit" },
    { name: "litter-buyer-new", path: "/litter-buyers/new?litterId={newbornLitterId}" },
    { name: "dam", path: "/animals/{damId}" },
    { name: "heat", path: "/animals/{damId}/heat" },
    { name: "health-test", path: "/animals/{damId}/health-test" },
    { name: "buyer-advice", path: "/buyer-advice" },
    { name: "litter-edit", path: "/litters/{litterId}/edit" },
    { name: "litter-health", path: "/litters/{litterId}/health" },
    { name: "litter-weights", path: "/litters/{litterId}/weights" },
    { name: "litter-hand-over", path: "/litters/{litterId}", buttons: ["Hand over"] },
    { name: "litter-menu", path: "/litters/{litterId}", buttons: ["More actions"] },
    {
      name: "litter-delete",
      path: "/litters/{litterId}",
      buttons: ["More actions", "Delete litter"],
    },
    { name: "litter-new", path: "/litters/new" },
    { name: "litter-dam", path: "/litters/new", buttons: [/dam/i] },
    { name: "animal", path: "/animals/{animalId}" },
    { name: "pedigree", path: "/animals/{animalId}/pedigree" },
    {
      name: "pedigree-new-sire",
      path: "/animals/{animalId}/pedigree",
      buttons: [/^Add the sire/, /^New sire/],
    },
    { name: "parents", path: "/animals/{animalId}/parents" },
    { name: "hand-over", path: "/animals/{animalId}/hand-over" },
    { name: "buyer", path: "/animals/{soldAnimalId}/buyer" },
    { name: "buyer-menu", path: "/animals/{soldAnimalId}/buyer", buttons: ["More actions"] },
    {
      name: "buyer-take-back",
      path: "/animals/{soldAnimalId}/buyer",
      buttons: ["More actions", /^Undo the hand-over/],
    },
    { name: "buyer-correction", path: "/animals/{soldAnimalId}/buyer-correction" },
    { name: "waiting-buyer", path: "/clients/{buyerId}" },
    { name: "visit", path: "/buyer-visits/new?clientId={buyerId}" },
    { name: "buyer-offline", path: "/animals/{soldAnimalId}/buyer", isOffline: true },
    {
      name: "visit-new-buyer-invalid",
      path: "/buyer-visits/new",
      interact: (page) => page.getByRole("radio", { name: "New buyer" }).click(),
      buttons: ["Choose a time"],
    },
    {
      name: "own-animals",
      path: "/breeding",
      interact: (page) => page.getByRole("radio", { name: "Our animals" }).click(),
    },
  ],
};
