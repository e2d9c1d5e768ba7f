import { readdirSync } from "node:fs";

import { expect, test } from "@playwright/test";

import { SCENE_GROUPS } from "./catalogue";
import { CORE_SCENE_IDS } from "./coreScenes";

/** "(tabs)/clients/[clientId]/index.tsx" becomes "/clients/*". */
function toRoutePattern(filePath) {
  const segments = filePath
    .replace(/\.tsx$/, "")
    .replace(/\[\w+\]/g, "*")
    .split("/");
  return `/${segments.filter((segment) => segment !== "index" && !segment.startsWith("(")).join("/")}`;
}

test("every route has a scene", () => {
  const routePatterns = readdirSync("apps/mobile/app", { recursive: true })
    .filter((filePath) => filePath.endsWith(".tsx") && !filePath.endsWith("_layout.tsx"))
    .map(toRoutePattern);
  const scenePatterns = SCENE_GROUPS.flatMap(({ scenes }) => scenes).map(({ path }) =>
    path.split("?")[0].replace(/\{\w+\}/g, "*"),
  );

  expect(routePatterns.filter((pattern) => !scenePatterns.includes(pattern))).toEqual([]);
});

test("every core scene is in the catalogue", () => {
  const sceneIds = SCENE_GROUPS.flatMap((group) =>
    group.scenes.map(({ name }) => `${group.name}/${name}`),
  );

  expect(CORE_SCENE_IDS.filter((sceneId) => !sceneIds.includes(sceneId))).toEqual([]);
});
