/** Matches a postcode's parts, a house number, and a state or province code such as "IL" or "(MI)". */
const NON_NAME_WORD = /\d|^\(?[A-Z]{2}\)?$/;

/** The last place name after an address's first line, without its postcode. */
export function extractTown(address: string): string | undefined {
  return address
    .split(/[,\n]/)
    .slice(1)
    .map((part) =>
      part
        .trim()
        .split(/\s+/)
        .filter((word) => !NON_NAME_WORD.test(word))
        .join(" "),
    )
    .filter((name) => name !== "")
    .at(-1);
}
