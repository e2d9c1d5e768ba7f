import { createRoute } from "@/components/layout/createRoute";
import { CredentialsEditorScreen } from "@/features/account/CredentialsEditorScreen";

export default createRoute(CredentialsEditorScreen, { access: ["clinical"] });
