import { breeder } from "./breeder";
import { physio, vet } from "./clinical";
import { kennel } from "./kennel";
import { longContent } from "./longContent";
import { newBusiness, newUser, signedOut } from "./newAccount";
import { publicPages } from "./publicPages";
import { salon } from "./salon";
import { operator, settings } from "./settings";

export const SCENE_GROUPS = [
  signedOut,
  newUser,
  newBusiness,
  salon,
  settings,
  operator,
  kennel,
  breeder,
  vet,
  physio,
  longContent,
  publicPages,
];
