import {
  Injectable,
  Logger,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Logger as WorkerLogger, run, type Runner } from 'graphile-worker';
import { createTransport } from 'nodemailer';
import sql from 'sql-template-tag';
import { BackgroundPool } from '../common/background-pool.service.js';
import { Sweep } from '../common/contributions/sweep.js';
import { Db } from '../common/db.service.js';
import { Refusal } from '../common/refusal.js';
import { renderView } from '../common/views.js';
import { Settings } from '../config/settings.js';

export interface Letter {
  to: string;
  subject: string;
  paragraphs: string[];
  code?: string;
  action?: { label: string; url: string };
}

const TIMEOUT_MS = 8000;
/** With the queue's growing pauses, the last try comes about three days after the first. */
const TRIES = 20;
const WORKER_CHECK_INTERVAL_MS = 2000;

@Injectable()
export class MailService extends Sweep implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(MailService.name);
  private readonly transport;
  private worker?: Promise<Runner | undefined>;
  private isShuttingDown = false;

  constructor(
    private readonly settings: Settings,
    private readonly db: Db,
    private readonly pool: BackgroundPool,
  ) {
    super();
    this.transport = createTransport({
      url: settings.SMTP_URL,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });
  }

  /** Sends now, or refuses. For codes, which must not be stored and which someone is waiting for. */
  async send(letter: Letter): Promise<void> {
    const { to, subject, paragraphs, code, action } = letter;
    const lines = [...paragraphs, code && `Your code: ${code}`, action && `${action.label}: ${action.url}`];
    try {
      await this.transport.sendMail({
        from: this.settings.MAIL_FROM,
        replyTo: this.settings.CONTACT_EMAIL,
        to: { name: '', address: to },
        subject,
        text: lines.filter(Boolean).join('\n\n'),
        html: renderView('letter', letter),
      });
    } catch (error) {
      // The code alone: a mail server's own words often repeat the address.
      this.logger.warn(`SMTP failed: ${(error as { code?: string }).code}`);
      throw new Refusal(
        503,
        'mail_unavailable',
        'We could not send the e-mail. Check the address, or try again in a few minutes.',
      );
    }
  }

  /** Sends once the surrounding transaction commits, and keeps trying through outages and restarts. */
  async queue(letter: Letter): Promise<void> {
    await this.db.rows(
      sql`SELECT FROM graphile_worker.add_job('mail', ${JSON.stringify(letter)}::json, max_attempts => ${TRIES}::int)`,
    );
  }

  async check(): Promise<void> {
    await this.transport.verify();
  }

  /** Unlocks the jobs of killed instances, which the queue does only after four hours, and deletes exhausted jobs. */
  async run(): Promise<void> {
    await this.db.rows(sql`
      SELECT graphile_worker.force_unlock_workers(
        ARRAY(SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - interval '5 minutes'))`);
    await this.db.rows(sql`
      SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts))`);
  }

  onApplicationBootstrap(): Promise<void> {
    return this.ensureWorker();
  }

  /** Replaces a worker that stopped because a database outage kept it from recording a job's result. */
  @Interval(WORKER_CHECK_INTERVAL_MS)
  async ensureWorker(): Promise<void> {
    if (this.isShuttingDown) return;
    this.worker ??= this.startWorker().catch((error: Error) => {
      this.logger.warn(`The mail worker could not start: ${error.message}`);
      this.worker = undefined;
      return undefined;
    });
    await this.worker;
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.isShuttingDown = true;
    const runner = await this.worker;
    await runner?.stop();
  }

  private async startWorker(): Promise<Runner> {
    const runner = await run({
      pgPool: this.pool,
      concurrency: 3,
      noHandleSignals: true,
      parsedCronItems: [],
      // Without batching, a failure to record a job's result is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: new WorkerLogger(() => (level: string, message) => {
        if (level === 'error') this.logger.warn(message);
      }),
      taskList: { mail: (letter) => this.send(letter as Letter) },
    });
    runner.events.once('stop', () => (this.worker = undefined));
    return runner;
  }
}
