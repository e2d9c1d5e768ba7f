import { openDemoAccount } from "../accounts";
import type { SceneGroup } from "../scene";

async function prepareAccount(request) {
  const { login, findRecordId } = await openDemoAccount(request, "ruth@example.com");
  const parameters = {
    litterId: await findRecordId("/litters", ({ name }) => name === "Orchard litter"),
    expectedLitterId: await findRecordId("/litters", ({ bornOn }) => !bornOn),
    animalId: await findRecordId("/animals", ({ name }) => name === "Gala"),
    soldAnimalId: await findRecordId("/animals", ({ handedOverOn }) => handedOverOn),
  };
  return { login, parameters };
}

export const breeder: SceneGroup = {
  name: "breeder",
  prepareAccount,
  scenes: [
    { name: "home", path: "/" },
    { name: "litters", path: "/breeding" },
    { name: "litter", path: "/litters/{litterId}" },
    { name: "litter-expected", path: "/litters/{expectedLitterId}" },
    { name: "litter-birth", path: "/litters/{expectedLitterId}/young" },
    { name: "litter-edit", path: "/litters/{litterId}/edit" },
    { name: "litter-health", path: "/litters/{litterId}/health" },
    { name: "litter-weights", path: "/litters/{litterId}/weights" },
    { name: "litter-hand-over", path: "/litters/{litterId}", buttons: ["Hand over"] },
    { name: "litter-new", path: "/litters/new" },
    { name: "litter-dam", path: "/litters/new", buttons: [/dam/i] },
    { name: "animal", path: "/animals/{animalId}" },
    { name: "pedigree", path: "/animals/{animalId}/pedigree" },
    { name: "parents", path: "/animals/{animalId}/parents" },
    { name: "hand-over", path: "/animals/{animalId}/hand-over" },
    { name: "buyer", path: "/animals/{soldAnimalId}/buyer" },
  ],
};
