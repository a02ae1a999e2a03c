import { DataSource } from 'typeorm';
import { databaseOptions } from './database.js';

const url = process.env.DATABASE_URL;
if (!url) throw new Error('Set DATABASE_URL to a migrated Cuetown database.');

/** For TypeORM's command line. */
export default new DataSource(databaseOptions(url));
