import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { RegisterScreen } from "@/features/boarding/RegisterScreen";

export default function RegisterRoute(): ReactNode {
  return (
    <RequireAccess requirements={["register"]}>
      <RegisterScreen />
    </RequireAccess>
  );
}
