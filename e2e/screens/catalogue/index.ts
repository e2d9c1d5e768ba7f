import { billing } from "./billing";
import { bookingRequests } from "./bookingRequests";
import { breeder } from "./breeder";
import { physio, vet } from "./clinical";
import { colleague } from "./colleague";
import { files } from "./files";
import { kennel } from "./kennel";
import { longContent } from "./longContent";
import { moduleStates } from "./moduleStates";
import { newBusiness, newUser, signedOut } from "./newAccount";
import { oakfield } from "./oakfield";
import { publicPages } from "./publicPages";
import { recordStates } from "./recordStates";
import { salon } from "./salon";
import { serverNotices } from "./serverNotices";
import { operator, settings } from "./settings";
import { supportChat } from "./supportChat";
import { team } from "./team";

export const SCENE_GROUPS = [
  signedOut,
  newUser,
  newBusiness,
  salon,
  recordStates,
  settings,
  team,
  operator,
  colleague,
  kennel,
  oakfield,
  billing,
  breeder,
  vet,
  physio,
  moduleStates,
  files,
  bookingRequests,
  serverNotices,
  longContent,
  publicPages,
  supportChat,
];
