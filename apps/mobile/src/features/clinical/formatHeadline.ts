const MAX_HEADLINE_LENGTH = 70;

/** The first line of text, shortened to fit a row's title. */
export function formatHeadline(text: string): string {
  const characters = Array.from(text.trim().split("\n", 1).join().replace(/\.$/, ""));
  return characters.length > MAX_HEADLINE_LENGTH
    ? `${characters.slice(0, MAX_HEADLINE_LENGTH).join("").trimEnd()}…`
    : characters.join("");
}
