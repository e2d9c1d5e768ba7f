import { createRoute } from "@/components/layout/createRoute";
import { AnimalHistoryScreen } from "@/features/animal-record/AnimalHistory";

export default createRoute(AnimalHistoryScreen, { access: ["calendar"], params: ["animalId"] });
