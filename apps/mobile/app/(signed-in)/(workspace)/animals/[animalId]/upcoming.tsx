import { createRoute } from "@/components/layout/createRoute";
import { AnimalUpcomingScreen } from "@/features/animal-record/AnimalUpcoming";

export default createRoute(AnimalUpcomingScreen, { access: ["calendar"], params: ["animalId"] });
