import { createRoute } from "@/components/layout/createRoute";
import { PedigreeScreen } from "@/features/breeding/pedigree/PedigreeScreen";

export default createRoute(PedigreeScreen, {
  access: ["calendar", "breeding"],
  params: ["animalId"],
});
