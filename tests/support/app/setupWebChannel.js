// Lets Firestore's WebChannel transport, which is written for browsers and phones, run in Node.
const { setLogLevel } = require('firebase/firestore');

const nodeFetch = globalThis.fetch;
const nodeSetTimeout = globalThis.setTimeout;
const testFileController = new AbortController();

// The Firestore emulator closes connections unannounced, and Node's fetch fails on reusing one.
globalThis.fetch = (input, init) => {
  const request = new Request(input, init);
  request.headers.set('Connection', 'close');
  return nodeFetch(request, {
    signal: AbortSignal.any([request.signal, testFileController.signal]),
  });
};

// A closed channel leaves timers and requests behind, which would keep the process alive.
globalThis.setTimeout = (...args) => nodeSetTimeout(...args).unref();
afterAll(() => {
  setLogLevel('silent');
  testFileController.abort();
});
