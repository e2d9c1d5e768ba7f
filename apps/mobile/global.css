@tailwind base;
@tailwind components;
@tailwind utilities;

/* Spacing is in rem. As on a phone, the user's text size changes the text and not the spacing. */
html {
  font-size: 16px;
}

/* A multi-line input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* Tailwind's default grey has too little contrast. */
input::placeholder,
textarea::placeholder {
  color: rgb(var(--color-textMuted));
}

/* An icon lays out like any other view, as it does on a phone. */
svg {
  position: relative;
  flex-shrink: 0;
}

[role]:not(input, [role="dialog"]):focus-visible {
  outline: 2px solid rgb(var(--color-accent));
}
