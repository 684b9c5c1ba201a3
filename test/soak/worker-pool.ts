import { execaNode } from 'execa';
import { getOrigin, type Stack } from '../../dev/stack/stack';
import { stack } from '../support/stack';
import { SeededRandom } from './random';
import type { WorkerOptions } from './worker';

interface Worker {
  port: number;
  kill: () => void;
}

export class WorkerPool {
  killCount = 0;
  private readonly options: WorkerOptions;
  private readonly random: SeededRandom;
  private readonly workers: Worker[] = [];

  constructor(options: WorkerOptions) {
    this.options = options;
    this.random = new SeededRandom(`${options.seed}:workers`);
  }

  async startWorker(): Promise<void> {
    const subprocess = execaNode(new URL('worker.ts', import.meta.url), {
      nodeOptions: ['--import', 'tsx'],
      ipcInput: { ...this.options, seed: String(this.random.drawFraction()) },
      stdio: 'ignore',
      reject: false,
    });
    this.workers.push({
      port: Number(await subprocess.getOneMessage()),
      kill: () => subprocess.kill('SIGKILL'),
    });
  }

  /** Starts a worker, then kills the oldest one with its requests and jobs in progress. */
  async replaceWorker(): Promise<void> {
    await this.startWorker();
    this.workers.shift()?.kill();
    this.killCount += 1;
  }

  /** Returns a stack whose functions are served by a random worker. */
  selectStack(): Stack {
    return {
      ...stack,
      ports: { ...stack.ports, functions: this.random.drawItem(this.workers).port },
    };
  }

  /** Invokes a job or the sweep as the platform would. A killed worker's failure is ignored. */
  async invokeTrigger(path: string): Promise<void> {
    await fetch(getOrigin(this.selectStack(), 'functions') + path, { method: 'POST' }).catch(
      () => null,
    );
  }

  close(): void {
    for (const worker of this.workers.splice(0)) worker.kill();
  }
}
