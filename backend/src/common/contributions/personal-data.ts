/** What one feature stores about a user: how it is downloaded, and how it goes when their account does. */
export abstract class PersonalData {
  /** The tables that this class answers for. A test fails if a table that refers to a user is named by none. */
  abstract readonly tables: readonly string[];

  /** Readable JSON by file name (without `.json`), holding nobody else's private data. */
  abstract export(userId: string): Promise<Record<string, unknown>>;

  /** What cannot wait for the purge. It runs in the transaction of each deletion request, so it must be idempotent. */
  onLeaving?(userId: string): Promise<void>;

  /**
   * Erases up to about `limit` rows, repairs the counts that they were part of, and says how many rows it dealt with.
   * Each call is one transaction; calls repeat until one answers 0, and features take their turns in any order.
   */
  abstract erase(userId: string, limit: number): Promise<number>;
}
