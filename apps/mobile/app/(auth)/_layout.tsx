import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { AppStack } from "@/features/shell/AppStack";
import { useAuthentication } from "@/stores/session";

export default function AuthLayout(): ReactNode {
  return useAuthentication().session ? <Redirect href="/" /> : <AppStack />;
}
