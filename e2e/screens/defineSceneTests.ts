import { test as baseTest, type Page } from "@playwright/test";

import { CORE_SCENE_IDS } from "./coreScenes";
import type { SceneGroup } from "./scene";
import { SceneLoader } from "./SceneLoader";

const test = baseTest.extend<object, { sceneLoader: SceneLoader }>({
  sceneLoader: [
    async ({ browser }, provideFixture) => {
      const sceneLoader = new SceneLoader(browser);
      await provideFixture(sceneLoader);
      await sceneLoader.closePage();
    },
    { scope: "worker" },
  ],
});

/** Defines one test for each scene. Its title is sceneId, which has the form "group/scene". */
export function defineSceneTests(
  groups: SceneGroup[],
  inspectScene: (page: Page, sceneId: string) => Promise<void>,
) {
  for (const group of groups) {
    test.describe(() => {
      // One worker opens all the group's scenes, so it prepares the account and signs in once.
      test.describe.configure({ mode: "default" });

      for (const scene of group.scenes) {
        const sceneId = `${group.name}/${scene.name}`;
        const tag = CORE_SCENE_IDS.includes(sceneId) ? [] : ["@extended"];
        test(sceneId, { tag }, async ({ sceneLoader }) => {
          await inspectScene(await sceneLoader.openScene(group, scene), sceneId);
        });
      }
    });
  }
}
