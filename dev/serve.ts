import { readFileSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { loadConfig, runServer } from 'metro';

const PORT = Number(process.env.PORT ?? 8090);
const ICON_FONT = '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
const PROJECT_ROOT = path.resolve(__dirname, '..');

const STATIC_FILES = new Map([
  ['/', 'dev/frame.html'],
  ['/app', 'dev/app.html'],
  ['/fonts/MaterialDesignIcons.ttf', `node_modules/${ICON_FONT}`],
  ...['Amiri-Regular', 'Tajawal-Regular', 'Tajawal-Medium', 'Tajawal-Bold'].map(
    (name): [string, string] => [`/fonts/${name}.ttf`, `assets/fonts/${name}.ttf`],
  ),
]);

function serveStaticFile(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  const filePath = STATIC_FILES.get(request.url?.split('?')[0] ?? '');
  if (!filePath) {
    next();
    return;
  }
  response.setHeader('Content-Type', filePath.endsWith('.ttf') ? 'font/ttf' : 'text/html');
  response.end(readFileSync(path.join(PROJECT_ROOT, filePath)));
}

async function startPreview(): Promise<void> {
  const config = await loadConfig({ config: path.join(__dirname, 'metro.config.js'), port: PORT });
  await runServer(config, { host: '127.0.0.1', unstable_extraMiddleware: [serveStaticFile] });
  console.log(
    `\nAseel preview: http://127.0.0.1:${PORT}/\nThe first load takes about half a minute.\n`,
  );
}

startPreview();
