import { bookingRequests } from "./bookingRequests";
import { breeder } from "./breeder";
import { physio, vet } from "./clinical";
import { files } from "./files";
import { kennel } from "./kennel";
import { longContent } from "./longContent";
import { moduleStates } from "./moduleStates";
import { newBusiness, newUser, signedOut } from "./newAccount";
import { publicPages } from "./publicPages";
import { salon } from "./salon";
import { operator, settings } from "./settings";
import { supportChat } from "./supportChat";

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
  moduleStates,
  files,
  bookingRequests,
  longContent,
  publicPages,
  supportChat,
];
