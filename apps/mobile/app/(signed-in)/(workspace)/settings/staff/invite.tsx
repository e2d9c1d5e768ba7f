import { createRoute } from "@/components/layout/createRoute";
import { InviteEditorScreen } from "@/features/staff/InviteEditorScreen";

export default createRoute(InviteEditorScreen, { access: ["owner"], params: ["email"] });
