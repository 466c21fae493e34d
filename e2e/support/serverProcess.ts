import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Starts a server binary, and resolves once its output matches `addressPattern`, whose group is host:port. */
export async function startServerProcess(
  command: string[],
  env: Record<string, string>,
  addressPattern: RegExp
) {
  const [executable = '', ...args] = command;
  const child = spawn(executable, args, { env: { ...process.env, ...env } });
  const exit = once(child, 'exit');
  let output = '';
  const address = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const match = output.match(addressPattern);
        if (match?.[1]) resolve(match[1]);
      });
    }
    exit.then(
      () => reject(new Error(`${executable} exited before it listened:\n${output}`)),
      reject
    );
  });
  return {
    url: `http://${address}`,
    async stop() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}
