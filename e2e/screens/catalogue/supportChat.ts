import { ApiUser } from "../../support/api";
import { getButton, getField, submitSignIn } from "../../support/app";
import { DEMO_PASSWORD } from "../accounts";
import type { SceneGroup } from "../scene";

const QUESTION = "How do I add a second location?";
const INBOX_PATH = "/support/inbox";

async function sendMessage(page, text) {
  await getField(page, "Message").fill(text);
  await getButton(page, "Send").click();
  await page.getByRole("log").getByText(text).last().waitFor();
}

async function openChat(page) {
  const user = new ApiUser(page.request);
  await user.signUp("Maya Ortiz");
  await page.goto((await user.sendRequest("POST", "/support/tickets")).url);
}

async function askQuestion(page) {
  await openChat(page);
  await sendMessage(page, QUESTION);
}

async function writeWhileDisconnected(page) {
  await page.routeWebSocket(/support/, (socket) => socket.close());
  await openChat(page);
  await getField(page, "Message").fill(QUESTION);
}

async function openInbox(page) {
  await askQuestion(page);
  await page.goto(INBOX_PATH);
  await submitSignIn(page, "support@example.com", DEMO_PASSWORD);
  await getButton(page, "Sign out").waitFor();
}

/** Every scene shares the one inbox, so only a page past its end is empty. */
async function openEmptyInbox(page) {
  await openInbox(page);
  await page.goto(`${INBOX_PATH}?page=99`);
}

async function answerQuestion(page) {
  await openInbox(page);
  await page.getByRole("link", { name: QUESTION }).first().click();
  await page.getByRole("log").getByText(QUESTION).waitFor();
  await sendMessage(page, "Open Settings, then Locations, and choose Add location.");
}

export const supportChat: SceneGroup = {
  name: "support",
  prepareAccount: async () => ({}),
  isServerRendered: true,
  scenes: [
    { name: "link-expired", path: "/support" },
    { name: "sign-in", path: INBOX_PATH },
    {
      name: "sign-in-rejected",
      path: INBOX_PATH,
      interact: (page) => submitSignIn(page, "maya@example.com", DEMO_PASSWORD),
      expectedText: "This account isn’t a support agent",
    },
    { name: "user-chat", path: INBOX_PATH, interact: askQuestion },
    {
      name: "reconnecting",
      path: INBOX_PATH,
      interact: writeWhileDisconnected,
      buttons: ["Send"],
      expectedText: /^Reconnecting/,
    },
    { name: "inbox", path: INBOX_PATH, interact: openInbox },
    {
      name: "inbox-empty",
      path: INBOX_PATH,
      interact: openEmptyInbox,
      expectedText: "No messages",
    },
    { name: "agent-chat", path: INBOX_PATH, interact: answerQuestion },
  ],
};
