import { Column, ForeignKey, PrimaryGeneratedColumn, type ColumnOptions, type ObjectType } from 'typeorm';

/** Millisecond precision lets a cursor pass through a JavaScript Date unchanged. */
export const InstantColumn = (options?: ColumnOptions) =>
  Column({ type: 'timestamptz', precision: 3, ...options });

/** The id of another row. It goes with that row, or is emptied if it is nullable. */
export function Reference<Target>(
  target: () => ObjectType<Target>,
  options: ColumnOptions = {},
): PropertyDecorator {
  return (entity, property) => {
    Column({ type: 'uuid', ...options })(entity, property);
    ForeignKey(target, { onDelete: options.nullable ? 'SET NULL' : 'CASCADE' })(entity, property);
  };
}

/** A point for nearest-first indexes, written with `toSpot`. */
export const SpotColumn = (options?: ColumnOptions) => Column({ type: 'cube', select: false, ...options });

export abstract class Created {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @InstantColumn({ default: () => 'now()' }) createdAt!: Date;
}
