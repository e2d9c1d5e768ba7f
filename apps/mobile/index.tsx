import "@/platform/native/polyfills";

import { registerRootComponent } from "expo";

import { defineBackgroundSync } from "@/platform/native/backgroundSync";
import { createNativeServices } from "@/platform/native/createNativeServices";
import { createRuntime } from "@/stores/runtime";

import { App } from "./App";

const runtime = createRuntime(createNativeServices());

// A background launch mounts no component, so the task is defined here.
defineBackgroundSync(() => runtime.sessions.sendQueuedChanges());
registerRootComponent(() => <App runtime={runtime} />);
