import type { Unsubscribe } from '../../services/platform/types';

/** Says that something changed; listeners read the new state themselves. */
export class Signal {
  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  readonly emit = (): void => [...this.listeners].forEach((listener) => listener());

  /** Resolves once `isDone` holds, and rejects if it throws. */
  until(isDone: () => boolean): Promise<void> {
    return new Promise<void>((resolve, reject) => {
      const check = () => {
        try {
          if (!isDone()) return;
          resolve();
        } catch (error) {
          reject(error);
        }
        unsubscribe();
      };
      const unsubscribe = this.subscribe(check);
      check();
    });
  }
}
