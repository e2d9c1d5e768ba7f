import { test } from "./mailSystem";
import { expect } from "../support/fixtures";

const inviteOperator = (owner) =>
  owner.sendRequest("POST", "/invites", { email: "tom@example.com", role: "operator" });

for (const { name, scheme, query } of [
  { name: "STARTTLS", scheme: "smtp", query: "?starttls=true" },
  { name: "implicit TLS", scheme: "smtps", query: "" },
]) {
  test(`an invite arrives at an SMTP server that requires a login, over ${name}`, async ({
    mailSystem,
  }) => {
    const address = await mailSystem.startSmtpServer({ isImplicitTls: scheme === "smtps" });
    const owner = await mailSystem.startApi({
      smtpUrl: `${scheme}://maya:secret@${address}${query}`,
    });

    const { code } = await inviteOperator(owner);

    await expect
      .poll(() => mailSystem.messages)
      .toContainEqual({
        recipient: "tom@example.com",
        isEncrypted: true,
        source: expect.stringContaining(`Your code: ${code}`),
      });
  });
}

test("an SMTP server with an untrusted certificate receives no credentials", async ({
  mailSystem,
}) => {
  const address = await mailSystem.startSmtpServer();
  const owner = await mailSystem.startApi({
    smtpUrl: `smtp://maya:secret@${address}?starttls=true`,
    isCertificateTrusted: false,
  });

  await inviteOperator(owner);

  await expect.poll(() => mailSystem.apiLog).toContain("SSLCertVerificationError");
  expect(mailSystem.logins).toEqual([]);
});
