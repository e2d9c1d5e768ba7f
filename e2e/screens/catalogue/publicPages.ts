import { ApiUser, createEmail } from "../../support/api";
import { getButton, getField, submitSignIn } from "../../support/app";
import { DEMO_PASSWORD } from "../accounts";
import type { SceneGroup } from "../scene";

const SUPPORT_QUESTION = "How do I add a second location?";

async function prepareAccount(request) {
  const owner = new ApiUser(request);
  await owner.signUp("Maya Ortiz");
  const { bookingSlug } = await owner.createOrganisation();
  const { url: chatUrl } = await owner.sendRequest("POST", "/support/tickets");
  return { parameters: { bookingSlug, chatUrl } };
}

async function openTimes(page) {
  await page.getByRole("checkbox", { name: "Bath" }).check();
  await getButton(page, "See free times").click();
  await page.waitForURL(/times/);
}

async function openDetails(page) {
  await openTimes(page);
  await page.getByRole("navigation", { name: "Free times" }).getByRole("link").last().click();
  await page.waitForURL(/details/);
}

async function sendRequest(page) {
  await openDetails(page);
  await getField(page, "First name").fill("Freya");
  await getField(page, "Email").fill(createEmail());
  await getField(page, "Animal’s name").fill("Tofu");
  await page.getByRole("radio", { name: "Cat" }).check();
  await getButton(page, "Send request").click();
  await page.getByRole("heading", { name: "Request sent" }).waitFor();
}

async function openCancellation(page) {
  await sendRequest(page);
  await page.locator("a[href$='/cancel']").click();
  await page.waitForURL(/cancel/);
}

async function sendQuestion(page) {
  await getField(page, "Message").fill(SUPPORT_QUESTION);
  await getButton(page, "Send").click();
  await page.getByRole("log").getByText(SUPPORT_QUESTION).waitFor();
}

async function openInbox(page) {
  await submitSignIn(page, "support@example.com", DEMO_PASSWORD);
  await getButton(page, "Sign out").waitFor();
}

export const publicPages: SceneGroup = {
  name: "public",
  prepareAccount,
  isServerRendered: true,
  scenes: [
    { name: "booking-treatments", path: "/book/{bookingSlug}" },
    { name: "booking-not-found", path: "/book/no-such-business" },
    { name: "unsubscribe-invalid", path: "/unsubscribe/expired" },
    { name: "support-sign-in", path: "/support/inbox" },
    { name: "booking-times", path: "/book/{bookingSlug}", interact: openTimes },
    { name: "booking-details", path: "/book/{bookingSlug}", interact: openDetails },
    { name: "booking-sent", path: "/book/{bookingSlug}", interact: sendRequest },
    { name: "booking-cancel", path: "/book/{bookingSlug}", interact: openCancellation },
    { name: "support-chat", path: "{chatUrl}", interact: sendQuestion },
    { name: "support-inbox", path: "/support/inbox", interact: openInbox },
  ],
};
