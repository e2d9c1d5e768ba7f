.chat {
  height: 100dvh;
}

.chat > main {
  min-height: 0;
}

.chat-status {
  font-size: var(--font-size-secondary);
  font-weight: 700;
  text-align: center;
}

.chat-status:not(:empty) {
  padding: 8px var(--spacing-screen-horizontal);
}

/* A reversed column stays scrolled to its newest message, also when the keyboard opens. */
.transcript {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  outline-offset: -2px;
}

.transcript > .content {
  flex: 1 0 auto;
  justify-content: flex-end;
}

.introduction {
  margin-block: auto;
}

.message-list:not(:empty) {
  display: grid;
  gap: var(--spacing-card-gap);
}

.message-list:empty {
  position: absolute;
}

.message {
  display: grid;
  justify-items: start;
  gap: 4px;
}

.message-text {
  max-width: 85%;
  padding: 10px var(--spacing-card-padding);
  border-radius: var(--radius-card) var(--radius-card) var(--radius-card) 6px;
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
  white-space: pre-wrap;
}

.message-caption {
  padding-inline: 4px;
  color: var(--color-text-muted);
  font-size: var(--font-size-meta);
}

.is-own {
  justify-items: end;
}

.is-own > .message-text {
  border-radius: var(--radius-card) var(--radius-card) 6px;
  background: var(--color-primary);
  box-shadow: none;
  color: var(--color-on-primary);
}

.chat textarea {
  max-height: 30dvh;
  field-sizing: content;
}

.chat .button {
  align-self: flex-end;
}

.inbox-entry {
  display: grid;
  gap: 2px;
}

.avatar {
  border-radius: var(--radius-badge);
  font-weight: 800;
}
