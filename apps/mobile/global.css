@tailwind base;
@tailwind components;
@tailwind utilities;

/* A multi-line input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
