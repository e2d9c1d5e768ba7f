import { createRoute } from "@/components/layout/createRoute";
import { RegisterScreen } from "@/features/boarding/RegisterScreen";

export default createRoute(RegisterScreen, { access: ["register"] });
