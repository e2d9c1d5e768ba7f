import { createRoute } from "@/components/layout/createRoute";
import { AnimalRecordScreen } from "@/features/animal-record/AnimalRecordScreen";

export default createRoute(AnimalRecordScreen, { access: ["calendar"], params: ["animalId"] });
