import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI offline, without reading `.env`, and returns its standard output. */
export function runExpo(args, environment = {}) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    encoding: 'utf8',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...environment,
    },
  });
}
