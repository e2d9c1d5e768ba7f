import { createRoute } from "@/components/layout/createRoute";
import { DebtorsScreen } from "@/features/billing/takings/Debtors";

export default createRoute(DebtorsScreen, { access: ["billing", "manager"] });
