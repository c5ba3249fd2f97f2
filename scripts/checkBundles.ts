/** Exports the iOS and Android bundles, and fails if one holds dev code, extra fonts or too many bytes. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '../apps/mobile');
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
/** The five weights and one icon set of useAppFonts.ts. A package's root import adds all of its own. */
const MAX_FONT_COUNT = 6;

function exportBundles() {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', '--source-maps', ...platformArguments], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, HAULYARD_SERVER_URL: 'https://haulyard.example' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function findBundlePath(platform: string): string {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`No Hermes bundle in ${directory}`);
  return path.join(directory, fileName);
}

function checkBundle(platform: string) {
  const bundlePath = findBundlePath(platform);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const appSources = sources.filter((source) => !source.includes('node_modules'));
  const devSources = appSources.filter((source) => /\/(dev|testing)\//.test(source));
  const fonts = sources.filter((source) => source.endsWith('.ttf'));
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${byteCount} bytes, ${appSources.length} app source files`);

  if (appSources.length === 0) throw new Error(`The ${platform} source map lists no app source`);
  if (devSources.length > 0) throw new Error(`The ${platform} bundle holds ${devSources}`);
  if (fonts.length > MAX_FONT_COUNT) throw new Error(`The ${platform} bundle holds ${fonts}`);
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle is ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    );
  }
}

exportBundles();
PLATFORMS.forEach(checkBundle);
