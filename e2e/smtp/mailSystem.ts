import { execFile, execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync, mkdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { text as readText } from "node:stream/consumers";
import { promisify } from "node:util";

import type { APIRequest } from "@playwright/test";
import { SMTPServer } from "smtp-server";

import { ApiUser } from "../support/api";
import { test as baseTest, expect } from "../support/fixtures";
import { findFreePort, HOST } from "../support/ports";

const PYTHON_PATH = path.resolve("server/.venv/bin/python");
const BASE_VARIABLES = {
  PYTHONPATH: ".",
  FAUNADAY_SECRET_KEY: "test-secret-key-with-32-characters",
  FAUNADAY_PASSWORD_HASH_ROUNDS: "4",
};

/** `faunaday serve` and a real SMTP server with a self-signed certificate, both on loopback. */
class MailSystem {
  logins = [];
  messages = [];
  apiLog = "";
  smtpServer;
  apiProcess;
  processOptions;
  /** Answers RCPT TO. A test replaces it to reject a recipient or to answer late. */
  answerRecipient = (callback) => callback();

  constructor(
    readonly directory,
    readonly templateDirectory,
    readonly apiRequest: APIRequest,
  ) {}

  /** Returns the server's host and port. */
  async startSmtpServer({ isImplicitTls = false } = {}) {
    mkdirSync(this.directory, { recursive: true });
    const certificateArguments =
      `req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=${HOST} ` +
      `-addext subjectAltName=IP:${HOST} -keyout key.pem -out certificate.pem`;
    execFileSync("openssl", certificateArguments.split(" "), {
      cwd: this.directory,
      stdio: "pipe",
    });

    this.smtpServer = new SMTPServer({
      secure: isImplicitTls,
      key: readFileSync(path.join(this.directory, "key.pem")),
      cert: readFileSync(path.join(this.directory, "certificate.pem")),
      disableReverseLookup: true,
      onAuth: ({ username, password }, _session, callback) => {
        this.logins.push({ username, password });
        callback(null, { user: username });
      },
      onRcptTo: (_address, _session, callback) => this.answerRecipient(callback),
      onData: async (stream, session, callback) => {
        const [{ address: recipient }] = session.envelope.rcptTo;
        this.messages.push({
          recipient,
          isEncrypted: session.secure,
          source: await readText(stream),
        });
        callback();
      },
    });
    // A client that rejects the certificate causes an error event, which must have a listener.
    this.smtpServer.on("error", () => {});
    const listener = this.smtpServer.listen(0, HOST);
    await once(listener, "listening");
    return `${HOST}:${listener.address().port}`;
  }

  /** Starts both servers. Returns a confirmed owner, and leaves messages empty. */
  async startWithOwner() {
    const address = await this.startSmtpServer();
    const owner = await this.startApi({ smtpUrl: `smtp://maya:secret@${address}?starttls=true` });
    await expect.poll(() => this.messages).toHaveLength(1);
    // Quoted-printable breaks a long line with a trailing "=".
    const [confirmationUrl] = this.messages
      .pop()
      .source.replaceAll("=\r\n", "")
      .match(/http:\S+/);
    await owner.request.post(confirmationUrl);
    return owner;
  }

  /** Returns the owner of a new organisation. */
  async startApi({ smtpUrl, isCertificateTrusted = true }) {
    const port = await findFreePort();
    const env = {
      ...BASE_VARIABLES,
      FAUNADAY_PUBLIC_URL: `http://${HOST}:${port}`,
      FAUNADAY_WEB_APP_DIRECTORY: path.resolve("apps/mobile/dist/web"),
      FAUNADAY_DATA_DIRECTORY: path.join(this.directory, "original"),
      FAUNADAY_SMTP_URL: smtpUrl,
      FAUNADAY_MAIL_FROM: "hello@example.com",
      ...(isCertificateTrusted && { SSL_CERT_FILE: path.join(this.directory, "certificate.pem") }),
    };
    this.processOptions = { cwd: "server", env };
    cpSync(this.templateDirectory, env.FAUNADAY_DATA_DIRECTORY, { recursive: true });
    const request = await this.spawnApi();
    const owner = new ApiUser(request);
    await owner.signUp("Maya Ortiz");
    await owner.createOrganisation({ businessTypes: ["grooming", "boarding"] });
    return owner;
  }

  get apiUrl() {
    return this.processOptions.env.FAUNADAY_PUBLIC_URL;
  }

  async spawnApi() {
    const serveArguments = ["-m", "faunaday", "serve", `--port=${new URL(this.apiUrl).port}`];
    this.apiProcess = spawn(PYTHON_PATH, serveArguments, this.processOptions);
    this.apiProcess.stderr.on("data", (chunk) => (this.apiLog += chunk));
    const request = await this.apiRequest.newContext({ baseURL: this.apiUrl });
    await expect(() => request.get("/health")).toPass({ intervals: [200] });
    return request;
  }

  async restoreBackup(backupDirectory) {
    this.apiProcess.kill();
    await once(this.apiProcess, "exit");
    this.processOptions.env.FAUNADAY_DATA_DIRECTORY = path.join(this.directory, "restored");
    await this.runCommand("restore", backupDirectory);
    await this.spawnApi();
  }

  runCommand(...commandArguments) {
    return this.runPython("-m", "faunaday", ...commandArguments);
  }

  runJobsAt(instant) {
    return this.runPython(path.resolve("e2e/smtp/run_jobs.py"), new Date(instant).toISOString());
  }

  runPython(...pythonArguments) {
    return promisify(execFile)(PYTHON_PATH, pythonArguments, this.processOptions);
  }

  listSubjects() {
    return this.messages.map(({ source }) => source.match(/^Subject: (.*)/m)[1]).sort();
  }

  stopServers() {
    this.apiProcess?.kill("SIGKILL");
    this.smtpServer?.close();
  }
}

export const test = baseTest.extend<{ mailSystem: MailSystem }, { templateDirectory: string }>({
  /** A data directory with a migrated, empty database. */
  templateDirectory: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from it.
    async ({}, provideFixture, { project, workerIndex }) => {
      const directory = path.join(project.outputDir, `template-${workerIndex}`);
      const env = { ...BASE_VARIABLES, FAUNADAY_DATA_DIRECTORY: directory };
      execFileSync(PYTHON_PATH, ["-m", "faunaday", "migrate"], { cwd: "server", env });
      await provideFixture(directory);
    },
    { scope: "worker" },
  ],

  mailSystem: async ({ playwright, templateDirectory }, provideFixture, testInfo) => {
    const directory = testInfo.outputPath("data");
    const mailSystem = new MailSystem(directory, templateDirectory, playwright.request);
    await provideFixture(mailSystem);
    mailSystem.stopServers();
  },
});
