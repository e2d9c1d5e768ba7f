import { createRoute } from "@/components/layout/createRoute";
import { ClientEditorScreen } from "@/features/clients/ClientEditorScreen";

export default createRoute(ClientEditorScreen, { access: ["calendar"], params: ["clientId"] });
