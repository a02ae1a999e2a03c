import { raw, type Sql } from 'sql-template-tag';

/** Selects the business whose id is in this column as one `BusinessSummary` value, or null. */
export const businessOf = (column: string): Sql =>
  raw(
    `(SELECT json_build_object('id', firm.id, 'name', firm.name) FROM businesses firm WHERE firm.id = ${column})`,
  );
