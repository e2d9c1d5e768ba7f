.step-progress {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 5px 3px;
  color: var(--color-text-muted);
  font-size: var(--font-size-meta);
  font-weight: 700;
}

.step-progress > :first-child,
.option-grid > h3 {
  grid-column: 1 / -1;
}

.step-segment {
  height: 5px;
  border-radius: var(--radius-badge);
  background: var(--color-surface-muted);
}

.step-segment.is-reached {
  background: var(--color-accent);
}

.page-title {
  margin-block: 4px;
}

.status-icon {
  width: 72px;
  height: 72px;
  margin-bottom: 10px;
  border-radius: var(--radius-badge);
}

.status-icon > .icon {
  width: 34px;
  height: 34px;
}

.color-dot {
  flex: none;
  width: 12px;
  height: 12px;
}

.checkbox {
  display: grid;
  place-items: center;
  width: 26px;
  height: 26px;
  border: 2px solid var(--color-outline);
  border-radius: 30%;
  color: transparent;
}

.checkbox > .icon {
  width: 16px;
  stroke-width: 3;
}

label.list-item,
summary,
.choice {
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

details[open] > summary > .icon {
  rotate: 90deg;
}

.add-summary {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  color: var(--color-accent-text);
  font-weight: 800;
}

details:not([open]) > .add-summary::before {
  content: "+";
}

.calendar {
  padding: 4px 6px 10px;
  text-align: center;
}

.calendar-grid {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
}

.calendar-grid > .secondary {
  margin-bottom: 4px;
}

.calendar-day {
  display: grid;
  place-items: center;
  height: 44px;
  border: 2px solid var(--color-surface);
  border-radius: var(--radius-input);
  color: var(--color-text-muted);
}

.calendar-day.is-free {
  background: var(--color-accent-soft);
  color: var(--color-accent-text);
  font-weight: 800;
}

.calendar-day[aria-current] {
  background: var(--color-primary);
  color: var(--color-on-primary);
  font-weight: 800;
}

.option-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(4.5rem, 1fr));
  gap: 8px;
}

.option-grid > h3:not(:first-child) {
  margin-top: 8px;
}

.option {
  display: grid;
  place-content: center;
  justify-items: center;
  min-height: 44px;
  padding: 6px 2px;
  border-width: 1px;
  border-radius: var(--radius-input);
  background: var(--color-surface);
  color: var(--color-heading);
  font-size: var(--font-size-secondary);
  font-weight: 800;
}

.option > img {
  width: 40px;
  height: 40px;
}

.chip-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chip-row > .option {
  padding-inline: 16px;
  border-radius: var(--radius-badge);
}

.choice-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  margin-top: 6px;
}

.choice {
  position: relative;
  flex: none;
}

.choice > input {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: var(--radius-input);
  appearance: none;
  cursor: inherit;
}

.option[aria-current],
.choice > :checked + * {
  border-color: var(--color-primary);
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.field-pair {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: var(--spacing-card-gap);
}

/* Otherwise iOS ignores the width of a date input. */
.text-input[type="date"] {
  appearance: none;
}

.section-title {
  margin-top: 4px;
}

@media (min-width: 768px) {
  .booking .content {
    flex: none;
    padding-block: 32px 4px;
  }

  /* The buttons follow the content, since the bottom of a large window is far from it. */
  .booking .action-bar {
    position: static;
    padding-bottom: 32px;
    border-top-width: 0;
    background: none;
  }

  .is-wide .container {
    max-width: var(--content-width-page);
  }

  .is-wide .content {
    display: grid;
    grid-template-columns: 1fr 1fr;
    align-items: start;
    column-gap: 28px;
  }

  .is-wide .page-title,
  .is-wide .chip-row {
    grid-column: 1 / -1;
  }
}
