import { createRoute } from "@/components/layout/createRoute";
import { AnimalEditorScreen } from "@/features/animals/AnimalEditorScreen";

export default createRoute(AnimalEditorScreen, { access: ["calendar"], params: ["animalId"] });
