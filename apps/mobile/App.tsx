import "./global.css";

import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import { RuntimeContext, type Runtime } from "@/stores/runtime";

const routes = require.context("./app");

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={routes} />
    </RuntimeContext>
  );
}
