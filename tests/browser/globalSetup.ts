import { serveWebExport } from '@/dev/chromium/serveWebExport';

export default async function startWebServer() {
  const server = await serveWebExport();
  process.env.APP_URL = server.url;
  return server.stop;
}
