import { createRoute } from "@/components/layout/createRoute";
import { AnimalMediaScreen } from "@/features/media/AnimalMediaScreen";

export default createRoute(AnimalMediaScreen, { access: ["calendar"], params: ["animalId"] });
