import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { BACKEND_DIRECTORY, OUTPUT_DIRECTORY } from './paths';

const PYTHON_PATH = join(BACKEND_DIRECTORY, '.venv/bin/python');
const DEFAULT_DATABASE_URL = 'postgresql://localhost/topsheet';
const API_COMMAND =
  'gunicorn -c python:topsheet.gunicorn_config --bind 127.0.0.1:0 --workers 1 dev.wsgi:app';
const WORKER_COMMAND = 'celery -A dev.worker worker --pool solo --without-mingle --loglevel info';

type Variables = Record<string, string>;

function getProcessOptions(variables: Variables) {
  // Without cached bytecode, each Python process compiles every library again.
  const env = { ...process.env, PYTHONDONTWRITEBYTECODE: '', ...variables };
  return { cwd: BACKEND_DIRECTORY, env };
}

/** Runs `python -m` with `args` in the server's virtual environment and returns its output. */
export async function runPythonModule(args: string[], variables: Variables): Promise<string> {
  const options = getProcessOptions(variables);
  const { stdout } = await promisify(execFile)(PYTHON_PATH, ['-m', ...args], options);
  return stdout;
}

/** The API and the Celery worker, with their own database, Redis namespace and media directory. */
export class Backend {
  private readonly name = `topsheet_e2e_${randomBytes(4).toString('hex')}`;
  private readonly processes: ChildProcess[] = [];

  readonly variables = {
    DATABASE_URL: new URL(`/${this.name}`, process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL).href,
    REDIS_NAMESPACE: this.name,
    MEDIA_DIRECTORY: join(tmpdir(), this.name),
  };

  /** Resolves with the URL of the API. */
  async start(): Promise<string> {
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    await runPythonModule(['dev.prepare', '--no-demo'], this.variables);
    const [apiUrl] = await Promise.all([
      this.startProcess(API_COMMAND, 'api.log', /(?<=Listening at: )\S+/),
      this.startProcess(WORKER_COMMAND, 'worker.log', / ready\./),
    ]);
    return apiUrl;
  }

  async stop(): Promise<void> {
    const exits = this.processes
      .filter((child) => child.kill('SIGQUIT'))
      .map((child) => once(child, 'exit'));
    await Promise.all(exits);
    await runPythonModule(['dev.drop'], this.variables);
    rmSync(this.variables.MEDIA_DIRECTORY, { recursive: true, force: true });
  }

  /** Resolves with the first match of `readyPattern` in the log of the new process. */
  private async startProcess(command: string, logName: string, readyPattern: RegExp) {
    const logPath = join(OUTPUT_DIRECTORY, logName);
    const logFile = openSync(logPath, 'w');
    this.processes.push(
      spawn(PYTHON_PATH, ['-m', ...command.split(' ')], {
        ...getProcessOptions(this.variables),
        stdio: ['ignore', logFile, logFile],
      }),
    );
    const readLog = () => readFileSync(logPath, 'utf8');
    await expect.poll(readLog, { timeout: 60_000, intervals: [100] }).toMatch(readyPattern);
    return readLog().match(readyPattern)![0];
  }
}
