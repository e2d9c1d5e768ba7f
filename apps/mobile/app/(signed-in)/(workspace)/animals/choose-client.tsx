import { createRoute } from "@/components/layout/createRoute";
import { NewAnimalClientScreen } from "@/features/animals/NewAnimalClientScreen";

export default createRoute(NewAnimalClientScreen, { access: ["calendar"] });
