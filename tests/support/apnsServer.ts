import { once } from 'node:events';
import { createSecureServer, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { generate } from 'selfsigned';

const LOOPBACK_ADDRESS = '127.0.0.1';
const DEVICE_PATH_PREFIX = '/3/device/';

interface ApnsRequest {
  token: string;
  headers: IncomingHttpHeaders;
  payload: unknown;
}

interface ApnsError {
  status: number;
  reason: string;
}

export interface ApnsServer {
  /** Points node-apn at this server instead of Apple's. */
  connectionOptions: { address: string; port: number; ca: string[] };
  requests: ApnsRequest[];
  /** Every other device token is accepted. */
  errorsByToken: Map<string, ApnsError>;
  /** Resolves once all clients have disconnected. */
  stop: () => Promise<void>;
}

/** Starts a loopback HTTP/2 server with the request and response format of APNs. */
export async function startApnsServer(): Promise<ApnsServer> {
  // A certificate for localhost also lists the loopback address.
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  const requests: ApnsRequest[] = [];
  const errorsByToken = new Map<string, ApnsError>();

  const server = createSecureServer({ cert, key }, (request, response) => {
    void json(request).then((payload) => {
      const token = request.url.slice(DEVICE_PATH_PREFIX.length);
      const error = errorsByToken.get(token);
      requests.push({ token, headers: request.headers, payload });
      response.writeHead(error?.status ?? 200);
      response.end(error ? JSON.stringify({ reason: error.reason }) : '');
    });
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    connectionOptions: { address: LOOPBACK_ADDRESS, port, ca: [cert] },
    requests,
    errorsByToken,
    stop: () => new Promise((resolve) => server.close(() => resolve())),
  };
}
