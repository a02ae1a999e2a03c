import {
  Injectable,
  Logger,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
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

@Injectable()
export class MailService extends Sweep implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(MailService.name);
  private readonly transport;
  private worker?: Runner;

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

  /** Drops the letters that were given up on, and the addresses in them. */
  async run(): Promise<void> {
    await this.db.rows(sql`
      SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts))`);
  }

  async onApplicationBootstrap(): Promise<void> {
    this.worker = await run({
      pgPool: this.pool,
      concurrency: 3,
      noHandleSignals: true,
      parsedCronItems: [],
      logger: new WorkerLogger(() => (level: string, message) => {
        if (level === 'error') this.logger.warn(message);
      }),
      taskList: { mail: (letter) => this.send(letter as Letter) },
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.worker?.stop();
  }
}
