import { setTimeout as pause } from 'node:timers/promises';
import type { Firestore } from 'firebase-admin/firestore';
import { AppError } from '../../../core/api/errors';
import type { RecordChange } from '../../../core/records/collections';
import { AccountReader } from './reader';
import { Transaction } from './transaction';

const MOST_ATTEMPTS = 40;
const LONGEST_PAUSE_MS = 2000;

interface Turn {
  count: number;
}

/** One user's data, for the length of one call. */
export class Account extends AccountReader {
  readonly uid: string;
  /** What this call has written so far. */
  readonly changes: RecordChange[] = [];

  constructor(db: Firestore, uid: string) {
    super(db.collection('users').doc(uid));
    this.uid = uid;
  }

  /**
   * Runs `work` as if no other function touched the account meanwhile. It may run several times,
   * so it sends no mail and has no other effect outside `transaction`.
   *
   * Every commit advances the account's turn, which makes counts and queries safe too. Firestore's
   * own transactions take locks instead, and time out when many calls want one counter.
   */
  async transact<Result>(work: (transaction: Transaction) => Promise<Result> | Result): Promise<Result> {
    const turnRef = this.ref('server', 'turn');
    for (let attempt = 1; attempt <= MOST_ATTEMPTS; attempt++) {
      const transaction = new Transaction(this.root);
      const turn = await transaction.read<Turn>(turnRef);
      const result = await work(transaction);
      if (!transaction.hasWrites) return result;

      transaction.write(turnRef, { count: (turn?.count ?? 0) + 1 });
      if (await transaction.commit()) {
        this.changes.push(...transaction.changes);
        return result;
      }
      await pause(Math.random() * Math.min(25 * 2 ** attempt, LONGEST_PAUSE_MS));
    }
    throw new AppError('unavailable');
  }
}
