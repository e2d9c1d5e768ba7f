import { createRoute } from "@/components/layout/createRoute";
import { ClientLedgerScreen } from "@/features/billing/ledger/ClientLedgerScreen";

export default createRoute(ClientLedgerScreen, { access: ["billing"], params: ["clientId"] });
