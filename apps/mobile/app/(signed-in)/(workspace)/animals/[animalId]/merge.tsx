import { createRoute } from "@/components/layout/createRoute";
import { MergeAnimalScreen } from "@/features/merging/MergeAnimalScreen";

export default createRoute(MergeAnimalScreen, {
  access: ["calendar", "manager"],
  params: ["animalId", "intoId"],
});
