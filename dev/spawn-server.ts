import { type ChildProcess, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
const LISTENING_LINE_PATTERN = /^API: (\S+)/;

interface ServerProcess {
  apiUrl: string;
  child: ChildProcess;
}

interface SpawnServerOptions {
  /** A script in `server/`, followed by its arguments. */
  args: string[];
  environment: Record<string, string>;
  onOutputLine?: (line: string) => void;
}

/** Starts a server script, and resolves when it prints the address that it listens on. */
export function spawnServer({
  args,
  environment,
  onOutputLine,
}: SpawnServerOptions): Promise<ServerProcess> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error('The server’s packages are missing. Run: npm ci --prefix server');
  }
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.once('exit', () => child.kill());

  return new Promise((resolve, reject) => {
    child.once('exit', (code) => reject(new Error(`The server exited with code ${code}.`)));
    createInterface(child.stdout).on('line', (line) => {
      onOutputLine?.(line);
      const apiUrl = LISTENING_LINE_PATTERN.exec(line)?.[1];
      if (apiUrl) resolve({ apiUrl, child });
    });
  });
}
