import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { createBrowserServices } from "@/platform/browser/createBrowserServices";
import { createRuntime } from "@/stores/runtime";

import { App } from "./App";

const runtime = createRuntime(createBrowserServices());

registerRootComponent(() => <App runtime={runtime} />);

// The worker caches the build for offline starts. Browsers offer it in secure contexts only.
if (!__DEV__ && isSecureContext)
  void navigator.serviceWorker?.register(`${process.env.EXPO_BASE_URL}/service-worker.js`);
