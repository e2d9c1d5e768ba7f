import { createRoute } from "@/components/layout/createRoute";
import { ImportScreen } from "@/features/data-transfer/import/ImportScreen";

export default createRoute(ImportScreen, { access: ["manager", "calendar"] });
