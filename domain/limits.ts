export const MAX_FREE_TEXT_LENGTH = 2000;
export const MAX_COMPANY_CODE_LENGTH = 64;
export const MIN_SIGNER_NAME_LENGTH = 2;
export const MAX_SIGNER_NAME_LENGTH = 100;
export const MAX_BREAK_COUNT = 20;
export const MAX_STROKES_SVG_LENGTH = 200_000;
export const MAX_SIGNED_ENTRY_COUNT = 200;
