import { createRoute } from "@/components/layout/createRoute";
import { ExportScreen } from "@/features/data-transfer/ExportScreen";

export default createRoute(ExportScreen, { access: ["owner"] });
