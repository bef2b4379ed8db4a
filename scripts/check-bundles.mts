// Exports the production Android and iOS bundles, and fails if one contains dev or test code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile');
const PLATFORMS = ['android', 'ios'];
const APP_SOURCE = /(^|\/)src\/app-root\.tsx$/;
const NON_PRODUCTION_SOURCE = /^(\/apps\/mobile)?\/(dev|test)\/|\.test\.tsx?$/;

function checkBundle(platform: string): void {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (fileName === undefined) throw new Error(`No Hermes bytecode in directory=${directory}`);
  const bytecodePath = path.join(directory, fileName);

  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.some((source) => APP_SOURCE.test(source))) {
    throw new Error(`The source map of platform=${platform} does not list the app's sources`);
  }
  const leakedSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (leakedSources.length > 0) {
    throw new Error(`The bundle of platform=${platform} contains ${leakedSources.join(', ')}`);
  }
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of bytecode, with no dev or test file`);
}

execFileSync('npx', ['expo', 'export', '--source-maps'], {
  cwd: APP_DIRECTORY,
  env: { API_URL: 'https://api.example.com', ...process.env },
  stdio: 'inherit',
});
PLATFORMS.forEach(checkBundle);
