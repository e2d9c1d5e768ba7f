import { randomUUID } from "node:crypto";

import AxeBuilder from "@axe-core/playwright";

import { getButton, getField, openApp, submitSignIn } from "./support/app";
import { expect, test } from "./support/fixtures";

const getStoredMessage = (page, text) => page.getByRole("log").getByText(text, { exact: true });

async function openChat(page, user) {
  await page.goto((await user.sendRequest("POST", "/support/tickets")).url);
}

async function sendMessage(page, text) {
  await getField(page, "Message").fill(text);
  await getButton(page, "Send").click();
}

/** Proxies the chat's WebSocket. While isBlocked, the server's frames close it instead. */
async function interceptSocket(page) {
  const connection = { isBlocked: false };
  await page.routeWebSocket(/support/, (socket) => {
    socket
      .connectToServer()
      .onMessage((frame) => (connection.isBlocked ? socket.close() : socket.send(frame)));
  });
  return connection;
}

test("an agent's reply appears in the user's chat without a reload", async ({
  page,
  secondPage: agentPage,
  owner,
}) => {
  const question = `Where is <b>${randomUUID()}</b>?`;
  await agentPage.goto("/support/inbox");
  await submitSignIn(agentPage, "support@example.com", "faunaday-demo");
  await openApp(page, owner, "/settings");
  const [chatPage] = await Promise.all([
    page.waitForEvent("popup"),
    getButton(page, /^Support/).click(),
  ]);
  await chatPage.waitForURL("/support");
  await sendMessage(chatPage, question);

  await agentPage.getByRole("link", { name: question }).click();
  await expect(getStoredMessage(agentPage, question)).toBeVisible();
  await sendMessage(agentPage, "It is in Settings.");

  await expect(getStoredMessage(chatPage, "It is in Settings.")).toBeVisible();
});

test("messages sent over a failing connection are stored once each", async ({ page, owner }) => {
  const connection = await interceptSocket(page);
  await openChat(page, owner);
  await sendMessage(page, "First");
  await expect(getStoredMessage(page, "First")).toBeVisible();
  connection.isBlocked = true;
  await sendMessage(page, "Second");
  await expect(page.getByRole("status")).toContainText("Reconnecting");
  await sendMessage(page, "Third");

  connection.isBlocked = false;

  await expect(getStoredMessage(page, /First|Second|Third/)).toHaveText([
    "First",
    "Second",
    "Third",
  ]);
});

test("signing out of the app hides the open conversation", async ({ page, owner }) => {
  await openChat(page, owner);
  await sendMessage(page, "Hello");
  await expect(getStoredMessage(page, "Hello")).toBeVisible();

  await owner.sendRequest("POST", "/auth/logout", { refreshToken: owner.credentials.refreshToken });

  await expect(page.getByRole("status")).toContainText("You’re signed out");
  await expect(page.getByText("Hello")).toBeHidden();
});

test("the chat has no accessibility violations", async ({ page, owner }) => {
  await openChat(page, owner);
  await sendMessage(page, "Hello");
  await expect(getStoredMessage(page, "Hello")).toBeVisible();

  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});
