import { createRoute } from "@/components/layout/createRoute";
import { BeforeAfterScreen } from "@/features/media/pairs/BeforeAfterScreen";

export default createRoute(BeforeAfterScreen, {
  access: ["calendar", "grooming"],
  params: ["animalId"],
});
