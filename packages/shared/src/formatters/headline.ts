const MAX_HEADLINE_LENGTH = 70;

/** The first line of text, shortened at a word boundary to fit a row's title. */
export function formatHeadline(text: string): string {
  const firstLine = text.trim().split("\n", 1).join().replace(/\.$/, "");
  const characters = Array.from(firstLine);
  if (characters.length <= MAX_HEADLINE_LENGTH) return firstLine;
  return `${characters
    .slice(0, MAX_HEADLINE_LENGTH)
    .join("")
    .replace(/[.,;:]?\s+\S*$/, "")}…`;
}
