import { createRoute } from "@/components/layout/createRoute";
import { WeightEntryEditorScreen } from "@/features/health/WeightEntryEditorScreen";

export default createRoute(WeightEntryEditorScreen, { access: ["calendar"], params: ["animalId"] });
