import { createCipheriv, createDecipheriv, randomBytes, type KeyObject } from 'node:crypto';
import { PAGE_SIZE, type Page, type PageQuery } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { Db, type PlanOptions } from './db.service.js';
import { invalid } from './refusal.js';
import { Secrets } from './secrets.service.js';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;
/** Cursors are padded, so that not even their length says anything about a distance. */
const PADDED_LENGTH = 160;

export interface PagedList<Row, Item> extends PlanOptions {
  /** Names the list, whose cursors no other list accepts. */
  list: string;
  query: PageQuery;
  /** A SELECT without ORDER BY or LIMIT. */
  rows: Sql;
  toItem: (row: Row) => Item;
}

@Injectable()
export class Paging {
  private readonly key: KeyObject;

  constructor(
    private readonly db: Db,
    secrets: Secrets,
  ) {
    this.key = secrets.key('cursor');
  }

  newestFirst<Row extends { id: string; createdAt: Date }, Item>(
    paged: PagedList<Row, Item>,
  ): Promise<Page<Item>> {
    return this.orderedBy(['createdAt', 'id'], 'DESC', paged);
  }

  /** Pages by output columns of `rows`, which together must be unique and never null. */
  async orderedBy<Row extends object, Item>(
    columns: (keyof NoInfer<Row> & string)[],
    direction: 'ASC' | 'DESC',
    paged: PagedList<Row, Item>,
  ): Promise<Page<Item>> {
    const after = this.open<unknown[]>(paged);
    const names = columns.map((column) => `"${column}"`);
    const beyond = after
      ? sql`WHERE (${raw(names.join())}) ${raw(direction === 'ASC' ? '>' : '<')} (${join(after)})`
      : empty;
    const statement = sql`
      SELECT * FROM (${paged.rows}) listed ${beyond}
      ORDER BY ${raw(names.map((name) => `${name} ${direction}`).join())} LIMIT ${this.rowsToFetch(paged.query)}`;
    const found = await this.db.rows<Row>(statement, { replan: paged.replan });
    return this.pageOf(paged, found, (row) => columns.map((column) => row[column]));
  }

  /** One row more than the page holds, which shows whether another follows. It is a literal, so plans can rely on it. */
  rowsToFetch({ limit = PAGE_SIZE.usual }: PageQuery): Sql {
    return raw(String(limit + 1));
  }

  /** For a list with its own query shape: cuts the fetched rows to a page, and seals where it ends. */
  pageOf<Row, Item>(
    { list, query, toItem }: Omit<PagedList<Row, Item>, 'rows'>,
    found: Row[],
    positionOf: (row: Row) => unknown,
  ): Page<Item> {
    const rows = found.slice(0, query.limit ?? PAGE_SIZE.usual);
    const last = found.length > rows.length ? rows.at(-1) : undefined;
    return {
      items: rows.map((row) => toItem(row)),
      nextCursor: last ? this.seal(list, positionOf(last)) : null,
    };
  }

  /** The position sealed in the query's cursor, if it has one. */
  open<Position>({ list, query }: { list: string; query: PageQuery }): Position | undefined {
    if (!query.cursor) return undefined;
    try {
      const sealed = Buffer.from(query.cursor, 'base64url');
      const decipher = createDecipheriv(CIPHER, this.key, sealed.subarray(0, IV_BYTES), {
        authTagLength: TAG_BYTES,
      });
      decipher.setAAD(Buffer.from(list)).setAuthTag(sealed.subarray(-TAG_BYTES));
      const text = Buffer.concat([decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]);
      return JSON.parse(text.toString()) as Position;
    } catch {
      throw invalid({ cursor: 'This cursor is not from this list. Start from the first page.' });
    }
  }

  private seal(list: string, position: unknown): string {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(CIPHER, this.key, iv).setAAD(Buffer.from(list));
    const body = cipher.update(JSON.stringify(position).padEnd(PADDED_LENGTH));
    return Buffer.concat([iv, body, cipher.final(), cipher.getAuthTag()]).toString('base64url');
  }
}
