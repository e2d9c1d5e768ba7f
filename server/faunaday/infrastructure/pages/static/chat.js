import { ChatClient } from "./chatClient.js";

const TEXTS = {
  disconnected: "Reconnecting. Keep this page open until your messages are sent.",
  rateLimited: "That’s a lot of messages. Wait a few minutes, then send this one again.",
  rejected: "That message couldn’t be sent. Check it and try again.",
  sending: "Sending…",
  sessionEnded: {
    user: "You’re signed out. To carry on, open Support again from Settings in the app.",
    agent: "You’re signed out. Reload this page to sign in again.",
  },
};

const transcript = document.getElementById("transcript");
const messageList = document.getElementById("messages");
const composer = document.getElementById("composer");
const statusBanner = document.getElementById("chat-status");
const input = composer.elements.text;
const { conversationId, role } = transcript.dataset;
const unsentStorageKey = `unsent.${role}.${conversationId}`;
const draftStorageKey = `draft.${role}.${conversationId}`;
const timeFormat = new Intl.DateTimeFormat(undefined, {
  day: "numeric",
  month: "short",
  hour: "numeric",
  minute: "2-digit",
});

function createMessageElement({ text, caption, isOwn }) {
  const element = document.getElementById("message-template").content.cloneNode(true);
  element.querySelector(".message").classList.toggle("is-own", isOwn);
  element.querySelector(".message-text").textContent = text;
  element.querySelector(".message-caption").textContent = caption;
  return element;
}

function appendMessages(messages) {
  for (const { text, authorRole, authorName, createdAt } of messages) {
    const author = role === "user" && authorRole === "user" ? "You" : authorName;
    const caption = `${author} · ${timeFormat.format(new Date(createdAt))}`;
    messageList.append(createMessageElement({ text, caption, isOwn: authorRole === role }));
    if (authorRole === "agent") document.getElementById("introduction").hidden = true;
  }
  messageList.hidden = false;
  statusBanner.textContent = "";
  if (!document.hidden) client.markMessagesRead();
}

function showUnsentMessages(unsentMessages) {
  sessionStorage.setItem(unsentStorageKey, JSON.stringify(unsentMessages));
  const elements = unsentMessages.map(({ text }) =>
    createMessageElement({ text, caption: TEXTS.sending, isOwn: true }),
  );
  document.getElementById("unsent-messages").replaceChildren(...elements);
}

function setDraft(text) {
  input.value = text;
  sessionStorage.setItem(draftStorageKey, text);
}

function restoreRejectedMessage(code, text) {
  statusBanner.textContent = code === "rate_limited" ? TEXTS.rateLimited : TEXTS.rejected;
  setDraft(`${text}\n${input.value}`.trim());
}

/** Hides the conversation, but keeps unsent text, which is sent after the next sign-in. */
function showSessionEnd() {
  messageList.hidden = true;
  statusBanner.textContent = TEXTS.sessionEnded[role];
}

const client = new ChatClient(
  `${location.origin.replace("http", "ws")}/support/conversations/${conversationId}?role=${role}`,
  JSON.parse(sessionStorage.getItem(unsentStorageKey)) ?? [],
  {
    onMessages: appendMessages,
    onUnsentChange: showUnsentMessages,
    onRejection: restoreRejectedMessage,
    onDisconnect: () => (statusBanner.textContent = TEXTS.disconnected),
    onSessionEnd: showSessionEnd,
  },
);

composer.addEventListener("submit", (event) => {
  event.preventDefault();
  const text = input.value.trim();
  if (text) client.sendMessage(text);
  setDraft("");
  input.focus();
  transcript.scrollTo({ top: transcript.scrollHeight });
});

input.addEventListener("input", () => sessionStorage.setItem(draftStorageKey, input.value));

input.addEventListener("keydown", (event) => {
  // On a touch keyboard, Enter is the only way to start a new line.
  const isSendKey = event.key === "Enter" && !event.shiftKey && !event.isComposing;
  if (isSendKey && matchMedia("(pointer: fine)").matches) {
    event.preventDefault();
    composer.requestSubmit();
  }
});

window.addEventListener("online", () => client.openSocket());
document.addEventListener("visibilitychange", () => {
  if (!document.hidden) client.openSocket();
});

input.value ||= sessionStorage.getItem(draftStorageKey) ?? "";
showUnsentMessages(client.unsentMessages);
client.openSocket();
