import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';

export const OUTPUT = 'build/check-phone';
export const ANDROID = 'android/app/src/main';
export const IOS = 'ios/Overshoulder';

export const read = (file: string) => readFileSync(file, 'utf8');

export const filesIn = (folder: string, pattern: RegExp) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map(file => `${folder}/${file.replaceAll('\\', '/')}`)
    .filter(file => pattern.test(file));

export async function run(program: string, args: string[], env = {}) {
  const { stdout } = await promisify(execFile)(program, args, {
    env: { ...process.env, ...env },
    maxBuffer: 2 ** 26,
  });
  return stdout;
}

export const node = (script: string, args: string[], env = {}) =>
  run(process.execPath, [`node_modules/${script}`, ...args], env);

export const reactNative = (args: string[], env = {}) =>
  node('@react-native-community/cli/build/bin.js', args, env);
