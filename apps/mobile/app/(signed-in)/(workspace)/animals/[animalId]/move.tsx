import { createRoute } from "@/components/layout/createRoute";
import { MoveAnimalScreen } from "@/features/animals/MoveAnimalScreen";

export default createRoute(MoveAnimalScreen, { access: ["calendar"], params: ["animalId"] });
