import { toInstantMs, toLocalDate } from "@faunaday/shared/time/time";
import { expect, type Browser, type Page, type Request } from "@playwright/test";

import { DEMO_TIME, DEMO_TIMEZONE } from "./demoTime";
import type { Scene, SceneAccount, SceneGroup } from "./scene";
import { getButton, getText, goOffline, replaceRoute, submitSignIn } from "../support/app";

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const RECOVERY_TITLE = "Something went wrong";

const DEFAULT_FONT_SIZE = 16;
const STABLE_FRAME_COUNT = 6;

export const getDemoDate = () => toLocalDate(Date.parse(DEMO_TIME), DEMO_TIMEZONE);
export const getDemoInstantMs = (clockTime) => toInstantMs(getDemoDate(), clockTime, DEMO_TIMEZONE);

/** Resolves once the document has not changed for STABLE_FRAME_COUNT frames. */
export function waitForStableDocument(page: Page) {
  return page.evaluate(async (requiredFrameCount) => {
    let frameCount = 0;
    const observer = new MutationObserver((mutations) => {
      // A spinner changes on every frame.
      if (mutations.some(({ target }) => !target.closest("[role=progressbar]"))) frameCount = 0;
    });
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    await document.fonts.ready;
    for (; frameCount < requiredFrameCount; frameCount += 1)
      await new Promise(requestAnimationFrame);
    observer.disconnect();
    // A button fades to its new colour after a change of theme.
    for (const animation of document.getAnimations())
      if (animation instanceof CSSTransition) animation.finish();
  }, STABLE_FRAME_COUNT);
}

function resolvePath(path: string, { parameters = {} }: SceneAccount) {
  return path.replace(/\{(\w+)\}/g, (_placeholder, name) => {
    if (!parameters[name]) throw new Error(`path=${path} uses the undefined parameter ${name}`);
    return parameters[name];
  });
}

async function signIn(page: Page, { email, password, organisationName }) {
  await page.goto("/app/sign-in");
  await submitSignIn(page, email, password);
  if (organisationName) await page.getByText(organisationName).click();
  await expect(getButton(page, /^(Sync: Synced|Get started)$/)).toBeVisible();
}

async function interceptRequests(page: Page, { stalledPath, failingPath }: Scene) {
  await page.unrouteAll();
  if (stalledPath)
    await page.route(
      (url) => url.pathname === stalledPath,
      () => {},
    );
  if (failingPath)
    await page.route(
      (url) => url.pathname === failingPath,
      (route) => route.fulfill({ status: 500, json: { code: "internal_error", message: "" } }),
    );
}

/** A closed sheet leaves the viewport at once, but stays mounted for the length of its animation. */
function waitForClosingSheets(page: Page) {
  return page.waitForFunction(() =>
    [...document.querySelectorAll("[aria-modal]")].every(
      (overlay) =>
        overlay.querySelector("[role=heading]").getBoundingClientRect().top < innerHeight,
    ),
  );
}

async function navigateInApp(page: Page, path: string) {
  if (await page.getByRole("dialog").count()) await page.keyboard.press("Escape");
  await replaceRoute(page, path);
  await waitForStableDocument(page);
}

/** Opens scenes. Consecutive scenes of a group reuse one signed-in page. */
export class SceneLoader {
  private readonly accounts = new Map<SceneGroup, SceneAccount>();
  private readonly pendingRequests = new Set<Request>();
  private page?: Page;
  private reusableGroup?: SceneGroup;
  private needsReload = true;

  constructor(private readonly browser: Browser) {}

  async openScene(group: SceneGroup, scene: Scene) {
    if (this.reusableGroup !== group) await this.createPage(group);
    this.reusableGroup = scene.interact && !scene.keepsProfile ? undefined : group;
    const { page } = this;
    const account = this.accounts.get(group);
    const path = resolvePath(scene.path, account);

    await page.context().setOffline(false);
    await page.emulateMedia({ colorScheme: "light" });
    await page.setViewportSize(PHONE_VIEWPORT);
    await interceptRequests(page, scene);
    const hasNetworkFault = Boolean(scene.stalledPath ?? scene.failingPath ?? scene.isOffline);
    this.pendingRequests.clear();
    if (group.isServerRendered) await page.goto(path);
    else if (this.needsReload || hasNetworkFault) await page.goto(`/app${path}`);
    else await navigateInApp(page, path);

    await expect(
      page
        .getByRole("heading")
        .filter({ hasNotText: /^Loading$/ })
        .first(),
    ).toBeVisible();
    if (!scene.stalledPath) await expect.poll(() => this.pendingRequests.size).toBe(0);
    if (scene.isOffline) await goOffline(page);
    await scene.interact?.(page, account);
    for (const name of scene.buttons ?? []) await getButton(page, name).last().click();
    if (scene.expectedText) await getText(page, scene.expectedText).first().waitFor();
    await waitForClosingSheets(page);
    // Clears the hover colour of the last button.
    await page.mouse.move(0, 0);
    await waitForStableDocument(page);

    if (scene.expectedText !== RECOVERY_TITLE)
      await expect(getText(page, RECOVERY_TITLE)).toBeHidden();

    // Escape undoes a button that opened a dialog. Any other button's effect requires a reload.
    const hasChangedScreen = Boolean(scene.buttons) && !(await page.getByRole("dialog").count());
    this.needsReload = hasNetworkFault || hasChangedScreen || Boolean(scene.interact);
    return page;
  }

  async closePage() {
    await this.page?.context().close();
  }

  private async createPage(group: SceneGroup) {
    await this.closePage();
    const context = await this.browser.newContext({
      locale: group.locale ?? "en-GB",
      timezoneId: DEMO_TIMEZONE,
      reducedMotion: "reduce",
    });
    // Not setFixedTime: React Native's animations end only when Date.now() advances.
    await context.clock.setSystemTime(DEMO_TIME);
    this.page = await context.newPage();
    this.page.on("request", (request) => this.pendingRequests.add(request));
    this.page.on("response", (response) => this.pendingRequests.delete(response.request()));
    this.page.on("requestfailed", (request) => this.pendingRequests.delete(request));
    if (group.fontScale) {
      const session = await context.newCDPSession(this.page);
      await session.send("Page.setFontSizes", {
        fontSizes: { standard: DEFAULT_FONT_SIZE * group.fontScale },
      });
    }

    if (!this.accounts.has(group))
      this.accounts.set(group, await group.prepareAccount(context.request));
    const { login } = this.accounts.get(group);
    if (login) await signIn(this.page, login);
    this.needsReload = !login;
  }
}
