// Usage: npm run dev [-- --port N]
import { parseArgs } from 'node:util';
import Metro from 'metro';
import serveStatic from 'serve-static';

const HOST = '127.0.0.1';
const BUNDLE_PATH = '/dev/preview/entry.bundle?platform=web&dev=false';
const STATIC_DIRECTORIES = [
  'dev/preview/public',
  'src/assets/fonts',
  'node_modules/@react-native-vector-icons/ionicons/fonts',
];

const { values } = parseArgs({
  options: { port: { type: 'string', default: '3000' } },
});
const port = Number(values.port);
const origin = `http://${HOST}:${port}`;

const metroConfig = await Metro.loadConfig({ config: 'dev/metro.config.js' });

console.log('Bundling the preview. The first run takes about a minute.');
await Metro.runServer(
  Metro.mergeConfig(metroConfig, {
    server: { port },
    reporter: { update: reportBundlingError },
  }),
  {
    host: HOST,
    watch: true,
    unstable_extraMiddleware: STATIC_DIRECTORIES.map(directory =>
      serveStatic(directory),
    ),
  },
);
await fetch(origin + BUNDLE_PATH, { method: 'HEAD' });
console.log(`Sotto is running at ${origin}/`);

function reportBundlingError({ error }) {
  if (error) {
    console.error(error.message);
  }
}
