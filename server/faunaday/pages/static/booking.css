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
.choice {
  cursor: pointer;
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

.choice > :checked + * {
  border-color: var(--color-primary);
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.field-pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--spacing-card-gap);
}

.section-title {
  margin-top: 4px;
}
