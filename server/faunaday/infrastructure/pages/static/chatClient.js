const UNAUTHORISED_CLOSE_CODE = 4401;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;
const RESPONSE_TIMEOUT_MS = 10_000;

/** crypto.randomUUID is missing on a page that is not served over HTTPS. */
function generateMessageId() {
  const bytes = Array.from(crypto.getRandomValues(new Uint8Array(16)));
  const hex = bytes.map((byte) => byte.toString(16).padStart(2, "0")).join("");
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}

/**
 * Keeps one conversation connected. Messages are sent one at a time, and each stays in
 * unsentMessages until the server returns it, so a reconnect neither loses nor repeats one.
 */
export class ChatClient {
  #socket;
  #timer;
  #lastSequence = 0;
  #retryCount = 0;
  #inFlightMessage;

  /** listener has onMessages, onUnsentChange, onRejection, onDisconnect and onSessionEnd. */
  constructor(url, unsentMessages, listener) {
    this.url = url;
    this.unsentMessages = unsentMessages;
    this.listener = listener;
  }

  /** Replaces the current socket, which may be dead without having closed. */
  openSocket() {
    if (this.#socket) {
      this.#socket.onmessage = this.#socket.onclose = null;
      this.#socket.close();
    }
    this.#inFlightMessage = undefined;
    this.#socket = new WebSocket(`${this.url}&afterSequence=${this.#lastSequence}`);
    this.#socket.onmessage = (event) => this.#handleFrame(JSON.parse(event.data));
    this.#socket.onclose = (event) => this.#handleClose(event.code);
    this.#startResponseTimeout();
  }

  sendMessage(text) {
    this.#setUnsentMessages([...this.unsentMessages, { id: generateMessageId(), text }]);
  }

  markMessagesRead() {
    if (this.#lastSequence > 0) this.#sendFrame({ type: "read", sequence: this.#lastSequence });
  }

  #handleFrame(frame) {
    this.#retryCount = 0;
    const settledMessages = frame.type === "rejection" ? [this.#inFlightMessage] : frame.messages;
    const settledIds = new Set(settledMessages.map(({ id }) => id));
    if (frame.type === "rejection") {
      this.listener.onRejection(frame.code, this.#inFlightMessage.text);
    } else {
      this.#lastSequence = frame.messages.at(-1)?.sequence ?? this.#lastSequence;
      this.listener.onMessages(frame.messages);
    }

    if (settledIds.has(this.#inFlightMessage?.id)) this.#inFlightMessage = undefined;
    if (!this.#inFlightMessage) clearTimeout(this.#timer);
    this.#setUnsentMessages(this.unsentMessages.filter(({ id }) => !settledIds.has(id)));
  }

  #handleClose(code) {
    clearTimeout(this.#timer);
    if (code === UNAUTHORISED_CLOSE_CODE) {
      this.listener.onSessionEnd();
      return;
    }
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.#retryCount, MAX_RETRY_DELAY_MS);
    this.#retryCount += 1;
    this.#timer = setTimeout(() => this.openSocket(), delayMs);
    this.listener.onDisconnect();
  }

  #setUnsentMessages(unsentMessages) {
    this.unsentMessages = unsentMessages;
    this.listener.onUnsentChange(unsentMessages);
    const [nextMessage] = unsentMessages;
    if (!nextMessage || this.#inFlightMessage) return;
    if (this.#sendFrame({ type: "message", ...nextMessage })) {
      this.#inFlightMessage = nextMessage;
      this.#startResponseTimeout();
    }
  }

  /** Returns whether the socket was open. */
  #sendFrame(frame) {
    const isOpen = this.#socket.readyState === WebSocket.OPEN;
    if (isOpen) this.#socket.send(JSON.stringify(frame));
    return isOpen;
  }

  #startResponseTimeout() {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(() => this.#handleClose(), RESPONSE_TIMEOUT_MS);
  }
}
