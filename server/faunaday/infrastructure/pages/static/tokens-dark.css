/* Overrides tokens.css in the dark theme, where a card has an outline instead of a shadow. */
:root {
  color-scheme: dark;

  --color-background: #0c1624;
  --color-surface: #16243a;
  --color-surface-muted: #21334e;
  --color-border: #2a3d5a;
  --color-outline: #6f84a3;
  --color-heading: #f1f5fa;
  --color-text: #d9e2ee;
  --color-text-muted: #a3b3c9;
  --color-primary: #7fcbd8;
  --color-on-primary: #0c1624;
  --color-accent: #5dbccb;
  --color-accent-soft: #143c4a;
  --color-accent-text: #8fd6e1;
  --color-success-soft: #143a2e;
  --color-success-text: #7fddae;
  --color-warning-soft: #3a3220;
  --color-warning-text: #e6c98c;
  --color-danger-soft: #43272f;
  --color-danger-text: #f2afb4;
  --color-boarding-soft: #2a2f5e;
  --color-boarding-text: #bcc0f7;
  --color-daycare-soft: #472e1c;
  --color-daycare-text: #f7be8e;

  --shadow-card: 0 0 0 1px var(--color-border);
}
