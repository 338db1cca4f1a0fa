// The Firebase SDK looks up fetch on `self`.
globalThis.self = globalThis;
