import { Injectable, Logger, type BeforeApplicationShutdown } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { BackgroundPool } from './background-pool.service.js';
import { Contributions } from './contributions/contributions.service.js';
import { Sweep } from './contributions/sweep.js';

const report = (name: string) => (error: Error) => Logger.error(error.stack, undefined, name);

@Injectable()
export class Sweeps implements BeforeApplicationShutdown {
  private running?: Promise<void>;

  constructor(
    private readonly pool: BackgroundPool,
    private readonly contributions: Contributions,
  ) {}

  @Interval(60_000)
  run(): Promise<void> {
    this.running ??= this.runAlone()
      .catch(report(Sweeps.name))
      .finally(() => (this.running = undefined));
    return this.running;
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.running;
  }

  private async runAlone(): Promise<void> {
    const client = await this.pool.connect();
    try {
      const turn = await client.query(`SELECT WHERE pg_try_advisory_lock(hashtextextended('sweeps', 0))`);
      if (turn.rowCount === 0) return;
      for (const sweep of this.contributions.of(Sweep))
        await sweep.run().catch(report(sweep.constructor.name));
      await client.query('SELECT pg_advisory_unlock_all()');
    } finally {
      client.release();
    }
  }
}
