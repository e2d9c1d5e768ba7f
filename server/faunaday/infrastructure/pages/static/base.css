/* The fonts are the Latin subset of the app's Nunito Sans. See fonts/OFL.txt. */
@font-face {
  font-family: "Nunito Sans";
  font-weight: 400;
  font-display: swap;
  src: url("fonts/nunito-sans-400.woff2");
}

@font-face {
  font-family: "Nunito Sans";
  font-weight: 700;
  font-display: swap;
  src: url("fonts/nunito-sans-700.woff2");
}

@font-face {
  font-family: "Nunito Sans";
  font-weight: 800;
  font-display: swap;
  src: url("fonts/nunito-sans-800.woff2");
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0 solid var(--color-border);
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

html {
  /* Keeps a focused field clear of the action bar. */
  scroll-padding: 16px 0 120px;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

body,
main {
  display: flex;
  flex: 1;
  flex-direction: column;
}

body {
  min-height: 100dvh;
  background: var(--color-background);
  color: var(--color-text);
  font-family: "Nunito Sans", system-ui, sans-serif;
  font-size: var(--font-size-body);
  line-height: 1.35;
  overflow-wrap: anywhere;
}

a,
button,
input,
textarea {
  color: inherit;
  font: inherit;
  text-decoration: none;
}

@media (hover: hover) {
  a:hover,
  button:hover {
    opacity: 0.88;
  }
}

a:active,
button:active {
  opacity: 0.7;
}

button {
  cursor: pointer;
}

h1,
h2,
.header-title,
.title {
  color: var(--color-heading);
  font-weight: 800;
}

h1 {
  font-size: var(--font-size-metric);
}

h2 {
  font-size: var(--font-size-section);
}

.header-title {
  font-size: var(--font-size-header);
}

.muted,
.secondary {
  color: var(--color-text-muted);
}

.secondary {
  font-size: var(--font-size-secondary);
}

.title,
.secondary {
  display: block;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.container {
  width: 100%;
  max-width: var(--content-width-form);
  margin-inline: auto;
  padding-inline: var(--spacing-screen-horizontal);
}

.content,
.stack {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-card-gap);
}

.content {
  flex: 1;
  padding-block: var(--spacing-screen-top) 24px;
}

.row {
  display: flex;
  align-items: center;
  gap: var(--spacing-card-gap);
}

.grow {
  flex: 1;
}

.page-header,
.action-bar {
  padding-block: 12px;
  background: var(--color-surface);
}

.page-header {
  border-bottom-width: 1px;
}

.action-bar {
  position: sticky;
  bottom: 0;
  padding-bottom: max(12px, env(safe-area-inset-bottom));
  border-top-width: 1px;
}
