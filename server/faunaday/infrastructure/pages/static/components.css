.card {
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
}

.padded,
.list-item {
  padding: var(--spacing-card-padding);
}

.list-item {
  position: relative;
  display: flex;
  align-items: center;
  gap: var(--spacing-card-gap);
  min-height: 56px;
}

.list-item + .list-item::before {
  content: "";
  position: absolute;
  inset: 0 var(--spacing-card-padding) auto;
  border-top: 1px solid var(--color-border);
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.artwork,
.icon-badge,
.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-tile);
}

.artwork,
.icon-badge {
  padding: 4px;
  background: var(--color-accent-soft);
  color: var(--color-accent-text);
}

.artwork-large {
  width: 120px;
  height: 120px;
  padding: 10px;
  border-radius: 28%;
}

.icon-button {
  color: var(--color-heading);
}

.back-link {
  margin-inline: -10px -6px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 16px;
  border-radius: var(--radius-input);
  background: var(--color-primary);
  color: var(--color-on-primary);
  font-weight: 800;
  text-align: center;
}

.text-button {
  display: grid;
  flex: none;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  background: none;
  color: var(--color-accent-text);
  font-size: var(--font-size-secondary);
  font-weight: 700;
}

.badge {
  flex: none;
  padding: 4px 10px;
  border-radius: var(--radius-badge);
  font-size: var(--font-size-meta);
  font-weight: 700;
}

.notice {
  display: flex;
  gap: 8px;
  padding: 10px var(--spacing-card-padding);
  border-radius: var(--radius-input);
  font-size: var(--font-size-secondary);
}

.tone-neutral {
  background: var(--color-surface-muted);
  color: var(--color-heading);
}

.tone-accent {
  background: var(--color-accent-soft);
  color: var(--color-accent-text);
}

.tone-success {
  background: var(--color-success-soft);
  color: var(--color-success-text);
}

.tone-warning {
  background: var(--color-warning-soft);
  color: var(--color-warning-text);
}

.tone-danger {
  background: var(--color-danger-soft);
  color: var(--color-danger-text);
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 24px 16px;
  text-align: center;
  text-wrap: balance;
}

.empty-state:not(:has(~ .card)) {
  flex: 1;
}

.empty-state > .artwork,
.empty-state > .button {
  margin-block: 10px;
}

.empty-state > .button {
  min-width: 176px;
}

.field {
  display: grid;
  align-content: start;
  gap: 6px;
}

.field > label,
.field-label {
  color: var(--color-text-muted);
  font-size: var(--font-size-secondary);
  font-weight: 700;
}

.field-error {
  color: var(--color-danger-text);
  font-size: var(--font-size-secondary);
}

.text-input {
  width: 100%;
  min-height: 52px;
  padding: var(--spacing-card-padding);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-input);
  background: var(--color-surface);
  /* iOS zooms in on a focused input whose text is smaller than this. */
  font-size: var(--font-size-section);
  outline-offset: -1px;
  resize: none;
}

.text-input::placeholder {
  color: var(--color-text-muted);
}

.text-input[aria-invalid] {
  border-color: var(--color-danger-text);
  outline-color: var(--color-danger-text);
}

.logo {
  flex: none;
  max-width: 110px;
  max-height: 44px;
  border-radius: 10px;
}

.letterhead-footer {
  padding-bottom: 20px;
  text-align: center;
}

.letterhead-footer a {
  display: inline-block;
  padding: 14px 8px;
  color: var(--color-accent-text);
  font-weight: 700;
}
