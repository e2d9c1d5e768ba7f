import { test } from "./mailSystem";
import { expect } from "../support/fixtures";

const RETRY_DELAY_MS = 5 * 60_000;

const createRejection = (responseCode, text) => (callback) =>
  callback(Object.assign(new Error(text), { responseCode }));

for (const { replyCode, enhancedCode, expectedCount } of [
  { replyCode: 550, enhancedCode: "5.4.5", expectedCount: 1 },
  { replyCode: 554, enhancedCode: "5.7.1", expectedCount: 1 },
  { replyCode: 451, enhancedCode: "4.7.1", expectedCount: 1 },
  { replyCode: 550, enhancedCode: "5.1.1", expectedCount: 0 },
]) {
  const outcome = expectedCount ? "retried" : "dropped";
  test(`mail rejected with ${replyCode} ${enhancedCode} is ${outcome}`, async ({ mailSystem }) => {
    const owner = await mailSystem.startWithOwner();
    mailSystem.answerRecipient = createRejection(replyCode, `${enhancedCode} Rejected`);
    await owner.createInvite();
    await expect
      .poll(() => mailSystem.apiLog)
      .toContain(`reply_code=${replyCode} enhanced_code=${enhancedCode}`);

    mailSystem.answerRecipient = (callback) => callback();
    await mailSystem.runJobsAt(Date.now() + RETRY_DELAY_MS);

    expect(mailSystem.messages).toHaveLength(expectedCount);
  });
}

/** Resolves, once the API waits for the SMTP server, to the function that sends the reply. */
async function stallDelivery(mailSystem, owner) {
  const pendingReply = new Promise<() => void>((resolve) => (mailSystem.answerRecipient = resolve));
  await owner.createInvite();
  return pendingReply;
}

test("a slow SMTP server delays no write, and receives the mail once", async ({ mailSystem }) => {
  const owner = await mailSystem.startWithOwner();
  const sendReply = await stallDelivery(mailSystem, owner);

  await owner.createClient();
  await mailSystem.runJobsAt(Date.now());
  sendReply();

  await expect.poll(() => mailSystem.messages).toHaveLength(1);
});

test("the API stops while the SMTP server hangs", async ({ mailSystem }) => {
  await stallDelivery(mailSystem, await mailSystem.startWithOwner());

  mailSystem.apiProcess.kill("SIGTERM");

  await expect.poll(() => mailSystem.apiProcess.signalCode).toBe("SIGTERM");
  // The log would show a delivery that had reached its timeout.
  expect(mailSystem.apiLog).not.toContain("Delivery of message_id");
});
