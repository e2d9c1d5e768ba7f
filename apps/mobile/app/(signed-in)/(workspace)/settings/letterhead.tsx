import { createRoute } from "@/components/layout/createRoute";
import { LetterheadScreen } from "@/features/settings/letterhead/LetterheadScreen";

export default createRoute(LetterheadScreen, { access: ["manager"] });
