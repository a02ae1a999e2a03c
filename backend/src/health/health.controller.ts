import { Controller, Get, HttpCode } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import { firstValueFrom, from, timeout } from 'rxjs';
import sql from 'sql-template-tag';
import { OpenTo } from '../accounts/access.guard.js';
import { Db } from '../common/db.service.js';
import { Refusal } from '../common/refusal.js';
import { MailService } from '../mail/mail.service.js';
import { MediaFiles } from '../media/media-files.service.js';

const CHECK_TIMEOUT_MS = 5000;

const getState = (check: Promise<unknown>) =>
  firstValueFrom(from(check).pipe(timeout(CHECK_TIMEOUT_MS))).then(
    () => 'up',
    () => 'down',
  );

@ApiTags('Health')
@Controller()
@OpenTo('anyone')
export class HealthController {
  constructor(
    private readonly db: Db,
    private readonly mail: MailService,
    private readonly files: MediaFiles,
  ) {}

  @Get('health')
  @ApiOperation({
    summary: '"ok"; "degraded" without mail or the media folder; 503 without the database',
    security: [],
  })
  async check() {
    const [database, mail, media] = await Promise.all(
      [this.db.rows(sql`SELECT`), this.mail.check(), this.files.check()].map(getState),
    );
    const parts = { database, mail, media };
    if (database === 'down')
      throw new Refusal(503, 'database_unavailable', 'The database is unreachable', {
        status: 'down',
        ...parts,
      });
    return { status: mail === 'up' && media === 'up' ? 'ok' : 'degraded', ...parts };
  }

  @Get('ping')
  @HttpCode(204)
  @SkipThrottle()
  @ApiOperation({ summary: 'Answers at once; the app asks it whether it is online', security: [] })
  ping(): void {}
}
