/** The syntax that the server's email-validator accepts. contracts/field-values.json tests both. */
const EMAIL_MAX_BYTES = 254;
const LOCAL_ATOM_PATTERN = /^[^\s\p{Cc}"(),:;<>[\\\]]+$/u;
const DOMAIN_LABEL_PATTERN = /^[\p{L}\p{N}][\p{L}\p{M}\p{N}-]{0,62}$/u;
/** RFC 5890 reserves two hyphens after a label's second character for Punycode. */
const MISPLACED_HYPHEN_PATTERN = /-$|^(?!xn)..--/;
const RESERVED_TOP_LEVEL_DOMAINS = ["arpa", "invalid", "local", "localhost", "onion", "test"];
const INVISIBLE_CHARACTER_PATTERN = /\p{Cf}/gu;
const NAMED_ADDRESS_PATTERN = /^[^<>@]*<([^<>]+)>$/;

/** Removes what pasting adds to an address: a name with angle brackets, and invisible characters. */
export function normaliseEmail(text: string): string {
  const visibleText = text.replace(INVISIBLE_CHARACTER_PATTERN, "").trim();
  const address = NAMED_ADDRESS_PATTERN.exec(visibleText)?.[1] ?? visibleText;
  return address.trim().toLowerCase();
}

function isValidDomain(domain: string): boolean {
  const labels = domain.split(".");
  return (
    labels.length > 1 &&
    labels.every(
      (label) => DOMAIN_LABEL_PATTERN.test(label) && !MISPLACED_HYPHEN_PATTERN.test(label),
    ) &&
    !/\d$/.test(domain) &&
    !RESERVED_TOP_LEVEL_DOMAINS.some((name) => domain.endsWith(`.${name}`))
  );
}

/** email must be normalised. */
export function isValidEmail(email: string): boolean {
  const [localPart = "", domain = "", ...otherParts] = email.split("@");
  return (
    otherParts.length === 0 &&
    new TextEncoder().encode(email).length <= EMAIL_MAX_BYTES &&
    // A mail header would decode it as an RFC 2047 encoded word.
    !localPart.includes("=?") &&
    localPart.split(".").every((atom) => LOCAL_ATOM_PATTERN.test(atom)) &&
    isValidDomain(domain)
  );
}
