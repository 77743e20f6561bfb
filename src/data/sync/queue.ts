import {
  AppError,
  errorCodeOf,
  isRefusal,
  type ErrorCode,
  type ErrorDetails,
} from '../../../core/api/errors';
import { retryDelay } from './backoff';
import { Signal } from './signal';
import type { Storage } from './storage';

export interface Refusal {
  code: ErrorCode;
  details: ErrorDetails;
}

export interface Job {
  key: string;
  /** A refused job stays, and waits for the user. */
  refusal: Refusal | null;
}

interface Schedule {
  dueAt: number;
  failures: number;
  lastFailure?: ErrorCode;
}

interface QueueOptions<Queued> {
  storage: Storage;
  folder: string;
  concurrency: number;
  /** Takes the job one step further, and deletes it from the queue when none is left. */
  advance(key: string): Promise<void>;
  onChange?(job: Queued, isQueued: boolean): void;
}

/** Work for the server, kept on the device until it is done. No job waits for another's failure. */
export class Queue<Queued extends Job> {
  readonly changed = new Signal();
  readonly jobs = new Map<string, Queued>();

  private readonly schedules = new Map<string, Schedule>();
  private readonly running = new Set<string>();
  private online = false;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: QueueOptions<Queued>) {}

  async load(): Promise<void> {
    for (const job of await this.options.storage.list<Queued>(this.options.folder)) {
      this.jobs.set(job.key, job);
      this.options.onChange?.(job, true);
    }
  }

  set(job: Queued): void {
    this.jobs.set(job.key, job);
    this.options.onChange?.(job, true);
    this.record(job.key, job);
  }

  delete(key: string): void {
    const job = this.jobs.get(key);
    if (!job) return;
    this.jobs.delete(key);
    this.options.onChange?.(job, false);
    this.schedules.delete(key);
    this.record(key, null);
  }

  postpone(key: string, milliseconds: number): void {
    this.schedules.set(key, { dueAt: Date.now() + milliseconds, failures: 0 });
  }

  /** Why the last try failed, if another is coming. */
  lastFailure(key: string): ErrorCode | undefined {
    return this.online ? this.schedules.get(key)?.lastFailure : 'offline';
  }

  setOnline(online: boolean): void {
    this.online = online;
    for (const [key, { failures }] of this.schedules) if (failures > 0) this.schedules.delete(key);
    this.wake();
    this.changed.emit();
  }

  retry(key: string): void {
    const job = this.jobs.get(key);
    this.schedules.delete(key);
    if (job?.refusal) this.set({ ...job, refusal: null });
    else this.wake();
  }

  /** Tries these jobs now. Rejects at the first failure, which leaves them queued. */
  finish(keys: string[]): Promise<void> {
    keys.forEach((key) => this.retry(key));
    return this.changed.until(() => {
      const left = keys.flatMap((key) => this.jobs.get(key) ?? []);
      for (const { key, refusal } of left) {
        const code = refusal?.code ?? this.lastFailure(key);
        if (code) throw new AppError(code, refusal?.details);
      }
      return left.length === 0;
    });
  }

  private record(key: string, job: Queued | null) {
    this.options.storage.put(`${this.options.folder}/${key}`, job);
    this.wake();
    this.changed.emit();
  }

  private wake(delay = 0) {
    clearTimeout(this.timer);
    if (this.online) this.timer = setTimeout(() => this.runDueJobs(), delay);
  }

  private runDueJobs() {
    const now = Date.now();
    let nextDue = Infinity;
    for (const { key, refusal } of this.jobs.values()) {
      if (this.running.size >= this.options.concurrency) return;
      if (refusal || this.running.has(key)) continue;
      const dueAt = this.schedules.get(key)?.dueAt ?? now;
      if (dueAt <= now) void this.run(key);
      else nextDue = Math.min(nextDue, dueAt);
    }
    if (nextDue < Infinity) this.wake(nextDue - now);
  }

  private async run(key: string) {
    this.running.add(key);
    try {
      await this.options.advance(key);
      if (this.schedules.get(key)?.lastFailure) this.schedules.delete(key);
    } catch (error) {
      this.noteFailure(key, error);
    }
    this.running.delete(key);
    this.wake();
    this.changed.emit();
  }

  private noteFailure(key: string, error: unknown) {
    const job = this.jobs.get(key);
    if (!job) return;
    if (isRefusal(error)) return this.set({ ...job, refusal: { code: error.code, details: error.details } });
    const failures = (this.schedules.get(key)?.failures ?? 0) + 1;
    const dueAt = Date.now() + retryDelay(failures);
    this.schedules.set(key, { dueAt, failures, lastFailure: errorCodeOf(error) });
  }
}
