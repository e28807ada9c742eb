import type { DraftOf, RecordOf, RecordType } from '@bringsel/core';
import { delay } from 'es-toolkit';
import pLimit from 'p-limit';
import type { SqlDriver } from './driver';
import { migrate, type Migrations } from './migrate';
import { LocalReader } from './reader';
import { LocalTransaction, type Author, type Removal } from './transaction';

const CLOCK_OFFSET = 'clockOffsetMs';
const CLOCK_TOLERANCE_MS = 1_000;
const PATIENCE_WITH_SCREENS_MS = 100;

type Listener<Outcome = void> = (topics: ReadonlySet<string>) => Outcome;

/** An account's database on this device. All access waits in one queue, so transactions never mix. */
export class LocalStore extends LocalReader {
  private readonly listeners = new Set<Listener>();
  private screensRefreshed?: Promise<void>;
  private clockOffsetMs = 0;

  private constructor(
    private readonly driver: SqlDriver,
    private readonly device: Author,
    private readonly inTurn = pLimit(1),
  ) {
    super({
      run: (statement, ...values) => inTurn(() => driver.run(statement, ...values)),
      all: (query, ...values) => inTurn(() => driver.all(query, ...values)),
    });
  }

  static async open(driver: SqlDriver, device: Author, features: readonly Migrations[]) {
    await migrate(driver, features);
    const store = new LocalStore(driver, device);
    store.clockOffsetMs = (await store.kept<number>(CLOCK_OFFSET)) ?? 0;
    return store;
  }

  /** The device's time, corrected to the server's. */
  now() {
    return this.device.now() + this.clockOffsetMs;
  }

  async setClock(serverNow: number) {
    if (Math.abs(serverNow - this.now()) < CLOCK_TOLERANCE_MS) return;
    this.clockOffsetMs = serverNow - this.device.now();
    await this.keep(CLOCK_OFFSET, this.clockOffsetMs);
  }

  /** Inside `work`, use only its argument: the store itself would wait for the transaction to end. */
  transact<Result>(work: (transaction: LocalTransaction) => Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      const transaction = new LocalTransaction(this.driver, { ...this.device, now: () => this.now() });
      await this.driver.exec('begin');
      let result: Result;
      try {
        result = await work(transaction);
        await this.driver.exec('commit');
      } catch (error) {
        // On a full disk SQLite has rolled back already.
        await this.driver.exec('rollback').catch(() => {});
        throw error;
      }
      if (transaction.topics.size > 0) this.listeners.forEach((listener) => listener(transaction.topics));
      return result;
    });
  }

  save<Type extends RecordType>(type: Type, draft: DraftOf<Type>) {
    return this.edit((transaction) => transaction.save(type, draft));
  }

  update<Type extends RecordType>(type: Type, id: string, patch: Partial<RecordOf<Type>>) {
    return this.edit((transaction) => transaction.update(type, id, patch));
  }

  /** Also waits for the screens to read the change, so that a form never closes onto the old state. */
  private async edit<Result>(work: (transaction: LocalTransaction) => Promise<Result>) {
    const result = await this.transact(work);
    await Promise.race([this.screensRefreshed, delay(PATIENCE_WITH_SCREENS_MS)]);
    return result;
  }

  remove(type: RecordType, id: string) {
    return this.transact((transaction) => transaction.remove(type, id));
  }

  restore(removal: Removal) {
    return this.transact((transaction) => transaction.restore(removal));
  }

  keep(key: string, value: unknown) {
    return this.transact((transaction) => transaction.keep(key, value));
  }

  onChange(listener: Listener) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  refreshScreensWith(refresh: Listener<Promise<void>>) {
    return this.onChange((topics) => (this.screensRefreshed = refresh(topics)));
  }

  close() {
    this.listeners.clear();
    return this.inTurn(() => this.driver.close());
  }
}
