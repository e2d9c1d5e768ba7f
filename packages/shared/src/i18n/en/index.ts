import { account } from "./account";
import { animals } from "./animals";
import { appointments } from "./appointments";
import { auth } from "./auth";
import { billing } from "./billing";
import { boarding } from "./boarding";
import { breeding } from "./breeding";
import { breedingHealth } from "./breedingHealth";
import { calendar } from "./calendar";
import { changes } from "./changes";
import { clientList } from "./clientList";
import { clients } from "./clients";
import { common } from "./common";
import { dataTransfer } from "./dataTransfer";
import { documents } from "./documents";
import { health } from "./health";
import { home } from "./home";
import { litterBuyers } from "./litterBuyers";
import { media } from "./media";
import { merging } from "./merging";
import { onboarding } from "./onboarding";
import { onlineBooking } from "./onlineBooking";
import { organisations } from "./organisations";
import { register } from "./register";
import { restore } from "./restore";
import { round } from "./round";
import { settings } from "./settings";
import { staff } from "./staff";
import { stayMovements } from "./stayMovements";
import { support } from "./support";
import { sync } from "./sync";
import { timeOff } from "./timeOff";
import { treatmentPlans } from "./treatmentPlans";
import { units } from "./units";
import { validation } from "./validation";
import { visitReports } from "./visitReports";
import { visits } from "./visits";
import { whelping } from "./whelping";

export const englishCatalogue = {
  account,
  animals,
  appointments,
  auth,
  billing,
  boarding,
  breeding,
  breedingHealth,
  litterBuyers,
  whelping,
  calendar,
  changes,
  clientList,
  clients,
  common,
  dataTransfer,
  documents,
  health,
  home,
  media,
  merging,
  onboarding,
  onlineBooking,
  organisations,
  register,
  restore,
  round,
  settings,
  staff,
  stayMovements,
  support,
  sync,
  timeOff,
  treatmentPlans,
  units,
  validation,
  visitReports,
  visits,
};
