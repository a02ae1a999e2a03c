import { AsyncLocalStorage } from 'node:async_hooks';
import { Injectable } from '@nestjs/common';
import type { PoolClient, QueryResultRow } from 'pg';
import sql, { raw, type Sql } from 'sql-template-tag';
import {
  DataSource,
  type EntityManager,
  type EntityTarget,
  type ObjectLiteral,
  type QueryDeepPartialEntity,
} from 'typeorm';

const DEADLOCK_DETECTED = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

interface Transaction {
  manager: EntityManager;
  afterCommit: (() => void)[];
}

/** One per process: Node updates every `AsyncLocalStorage` that has been used for each promise that it creates. */
const currentTransaction = new AsyncLocalStorage<Transaction>();

export interface PlanOptions {
  /** Bypasses the plan cache, for a query whose best plan depends on its parameter values, such as a name search. */
  replan?: boolean;
}

/** The database. Whatever runs inside `transaction` joins it, in whichever service it runs. */
@Injectable()
export class Db {
  private readonly statementNames = new Map<string, string>();

  constructor(private readonly source: DataSource) {}

  get orm(): EntityManager {
    return currentTransaction.getStore()?.manager ?? this.source.manager;
  }

  /** Runs SQL as a prepared statement. Pass a list as `= ANY(${list})`, so that the text stays the same. */
  async rows<Row extends QueryResultRow>(
    { text, values }: Sql,
    { replan }: PlanOptions = {},
  ): Promise<Row[]> {
    const name = replan ? undefined : this.getStatementName(text);
    const joined = this.orm.queryRunner;
    const runner = joined ?? this.source.createQueryRunner();
    try {
      const client = (await runner.connect()) as PoolClient;
      return (await client.query<Row>({ name, text, values })).rows;
    } finally {
      if (!joined) await runner.release();
    }
  }

  async row<Row extends QueryResultRow>(query: Sql): Promise<Row | undefined> {
    return (await this.rows<Row>(query))[0];
  }

  async count(rows: Sql): Promise<number> {
    return (await this.row<{ count: number }>(sql`SELECT count(*)::int FROM (${rows}) counted`))?.count ?? 0;
  }

  /** Inserts a row unless one of its unique keys is taken, and says whether it did. */
  async insertOnce<Entity extends ObjectLiteral>(
    entity: EntityTarget<Entity>,
    values: QueryDeepPartialEntity<Entity>,
  ): Promise<boolean> {
    const insert = this.orm.createQueryBuilder().insert().into(entity).values(values);
    const result = await insert.orIgnore().updateEntity(false).returning('1').execute();
    return (result.raw as unknown[]).length > 0;
  }

  /** Deletes at most `limit` matching rows, and says how many went. */
  async deleteSome(table: string, where: Sql, limit: number): Promise<number> {
    const some = sql`SELECT ctid FROM ${raw(table)} WHERE ${where} LIMIT ${limit}`;
    return (await this.rows(sql`DELETE FROM ${raw(table)} WHERE ctid = ANY(ARRAY(${some})) RETURNING 1`))
      .length;
  }

  /** Runs `work` again if PostgreSQL rolls it back to resolve a deadlock. Put effects that must not repeat in `afterCommit`. */
  async transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    if (currentTransaction.getStore()) return work();
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.runTransaction(work);
      } catch (error) {
        const isDeadlock = (error as { code?: string }).code === DEADLOCK_DETECTED;
        if (!isDeadlock || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
      }
    }
  }

  /** Holds an effect back until the surrounding transaction, if there is one, has committed. */
  afterCommit(effect: () => void): void {
    const transaction = currentTransaction.getStore();
    if (transaction) transaction.afterCommit.push(effect);
    else effect();
  }

  /** Makes transactions that name the same key take turns, on every server. */
  async lock(key: string): Promise<void> {
    await this.rows(sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
  }

  private async runTransaction<Result>(work: () => Promise<Result>): Promise<Result> {
    const afterCommit: Transaction['afterCommit'] = [];
    const result = await this.source.transaction((manager) =>
      currentTransaction.run({ manager, afterCommit }, work),
    );
    for (const effect of afterCommit) effect();
    return result;
  }

  private getStatementName(text: string): string {
    const name = this.statementNames.get(text) ?? `s${this.statementNames.size}`;
    this.statementNames.set(text, name);
    return name;
  }
}
