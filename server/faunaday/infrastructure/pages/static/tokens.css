/* The values of apps/mobile/src/theme/tokens.ts. The app's pageAssets test compares them. */
:root {
  color-scheme: light;

  --color-background: #f4f6fa;
  --color-surface: #ffffff;
  --color-surface-muted: #ebeff5;
  --color-border: #e1e7ef;
  --color-outline: #8391a7;
  --color-heading: #223d69;
  --color-text: #2a3b52;
  --color-text-muted: #5a6981;
  --color-primary: #223d69;
  --color-on-primary: #ffffff;
  --color-accent: #1a8fa1;
  --color-accent-soft: #e8f4f6;
  --color-accent-text: #0b6573;
  --color-success-soft: #def5e9;
  --color-success-text: #176e44;
  --color-warning-soft: #f6f1e6;
  --color-warning-text: #755f33;
  --color-danger-soft: #f7eced;
  --color-danger-text: #94484e;
  --color-boarding-soft: #ecedfb;
  --color-boarding-text: #3f45ab;
  --color-daycare-soft: #fdefe3;
  --color-daycare-text: #9a4a12;

  --radius-card: 22px;
  --radius-input: 14px;
  --radius-tile: 12px;
  --radius-badge: 999px;

  --font-size-tab: 0.6875rem;
  --font-size-meta: 0.75rem;
  --font-size-secondary: 0.8125rem;
  --font-size-body: 0.9375rem;
  --font-size-section: 1rem;
  --font-size-header: 1.125rem;
  --font-size-tab-header: 1.25rem;
  --font-size-metric: 1.375rem;
  --font-size-display: 1.75rem;
  --font-size-amount: 2.5rem;

  --spacing-screen-horizontal: 20px;
  --spacing-screen-top: 16px;
  --spacing-card-padding: 14px;
  --spacing-card-gap: 12px;

  --content-width-form: 560px;
  --content-width-page: 760px;

  --shadow-card: 0 4px 18px rgba(15, 42, 68, 0.08);
  --shadow-floating: 0 12px 32px rgba(15, 42, 68, 0.22);
}
