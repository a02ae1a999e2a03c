import type { KeyObject } from 'node:crypto';
import { PAGE_SIZE, type Page, type PageQuery } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { decryptCursor, encryptCursor } from './cursor.js';
import { Db, type PlanOptions } from './db.service.js';
import { invalid } from './refusal.js';
import { Secrets } from './secrets.service.js';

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

  /** For a list with its own query shape: cuts the fetched rows to a page, and makes its cursor. */
  pageOf<Row, Item>(
    { list, query, toItem }: Omit<PagedList<Row, Item>, 'rows'>,
    found: Row[],
    positionOf: (row: Row) => unknown,
  ): Page<Item> {
    const rows = found.slice(0, query.limit ?? PAGE_SIZE.usual);
    const last = found.length > rows.length ? rows.at(-1) : undefined;
    return {
      items: rows.map((row) => toItem(row)),
      nextCursor: last ? encryptCursor(this.key, list, positionOf(last)) : null,
    };
  }

  /** The position in the query's cursor, if it has one. */
  open<Position>({ list, query }: { list: string; query: PageQuery }): Position | undefined {
    if (!query.cursor) return undefined;
    try {
      return decryptCursor(this.key, list, query.cursor) as Position;
    } catch {
      throw invalid({ cursor: 'This cursor is not from this list. Start from the first page.' });
    }
  }
}
