import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { createBrowserServices } from "@/platform/browser/createBrowserServices";
import { registerServiceWorker } from "@/platform/browser/serviceWorker";
import { createRuntime } from "@/stores/runtime";

import { App } from "./App";

const runtime = createRuntime(createBrowserServices());

registerRootComponent(() => <App runtime={runtime} />);

if (!__DEV__) registerServiceWorker();
