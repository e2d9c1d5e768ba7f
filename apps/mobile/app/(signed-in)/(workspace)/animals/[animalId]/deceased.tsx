import { createRoute } from "@/components/layout/createRoute";
import { MarkDeceasedScreen } from "@/features/animals/MarkDeceasedScreen";

export default createRoute(MarkDeceasedScreen, { access: ["calendar"], params: ["animalId"] });
