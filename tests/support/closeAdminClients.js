const { setTimeout: sleep } = require('node:timers/promises');

// gRPC and fetch release their sockets and timers asynchronously and offer no signal for it.
const RELEASE_TIMEOUT_MS = 2000;
const POLL_INTERVAL_MS = 25;

function hasOpenSockets() {
  return process.getActiveResourcesInfo().includes('TCPSocketWrap');
}

// Jest kills a worker that still holds connections shortly after its last test file.
afterAll(async () => {
  if (!hasOpenSockets()) return;
  const { getApps } = require('firebase-admin/app');
  const { getFirestore } = require('firebase-admin/firestore');
  await Promise.all(getApps().map((app) => getFirestore(app).terminate()));

  const deadline = Date.now() + RELEASE_TIMEOUT_MS;
  while (hasOpenSockets() && Date.now() < deadline) await sleep(POLL_INTERVAL_MS);
});
