const PLACEHOLDER = '[redacted]';
const QUOTED_VALUE_PATTERN = /"[^"]*"/g;
const FIREBASE_ERROR_CODE_PATTERN = /^\(?(app|auth|firestore|functions)\/[a-z-]+\)?[.,:]?$/;

const SENSITIVE_WORD_PATTERNS = [
  // E-mail addresses, URLs, document paths and storage keys.
  /[@/]/,
  // Dates, phone numbers, coordinates and most IDs.
  /\d/,
  // Generated IDs that happen to have no digit. Firestore's have 20 characters, Auth's 28.
  /\w{20,}/,
];

function redactWord(word: string): string {
  if (FIREBASE_ERROR_CODE_PATTERN.test(word)) return word;
  return SENSITIVE_WORD_PATTERNS.some((pattern) => pattern.test(word)) ? PLACEHOLDER : word;
}

/** Removes the values that libraries interpolate into error messages. */
export function redactMessage(message: string): string {
  return message.replace(QUOTED_VALUE_PATTERN, PLACEHOLDER).replace(/\S+/g, redactWord);
}
