/** Starts the development server and Expo, and stops both when either ends or on Ctrl-C. */
import { execFileSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { concurrently } from 'concurrently';

import { EXPO_ENVIRONMENT } from './expoEnvironment';

const apiPort = process.env.API_PORT ?? '8080';
const expoPort = process.env.EXPO_PORT ?? '8081';
// The development server has test logins, so it listens on the network only when asked to.
const isForPhone = process.argv.includes('--phone');

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('--phone needs a network interface with an IPv4 address');
  return address;
}

const apiAddress = `${isForPhone ? findLanAddress() : '127.0.0.1'}:${apiPort}`;
const apiUrl = `http://${apiAddress}`;

console.log('Compiling the server. The first time takes a few minutes.');
execFileSync('go', ['-C', 'server', 'build', '-o', '../build/', './dev'], { stdio: 'inherit' });
console.log(`\nOpen the app at http://localhost:${expoPort}/preview.html\n`);

const { result } = concurrently(
  [
    { name: 'server', command: 'build/dev', env: { ANBU_ADDR: apiAddress } },
    {
      name: 'expo',
      command: `expo start --dev-client --port ${expoPort}`,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_FOLDER: 'dev/public',
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_PUBLIC_PREVIEW_API_URL: apiUrl,
      },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' }
);
result.catch(() => {
  process.exitCode = 1;
});
