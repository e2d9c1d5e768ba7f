import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { createBrowserServices } from "@/platform/browser/createBrowserServices";
import { createRuntime } from "@/stores/runtime";

import { App } from "./App";

const runtime = createRuntime(createBrowserServices());

registerRootComponent(() => <App runtime={runtime} />);
