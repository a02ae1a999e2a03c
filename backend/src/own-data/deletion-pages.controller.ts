import {
  AUTH_LIMITS,
  checkInput,
  DeleteAccountDto,
  DeletionLinkDto,
  PURGE_AFTER_DAYS,
} from '@cuetown/contract';
import { Body, Get, HttpCode, Param, Post, Res } from '@nestjs/common';
import type { Response } from 'express';
import { RateLimit } from '../accounts/rate-limit.guard.js';
import { renderView } from '../common/views.js';
import { WebPages } from '../web/web-pages.js';
import { DELETION_PAGE_PATH, EmailDeletionService } from './email-deletion.service.js';
import { buildDeletionEmail, formatDate } from './deletion-emails.js';

const renderRequestPage = (email = '', error = '') =>
  renderView('delete-account/request', {
    title: 'Delete your account',
    days: PURGE_AFTER_DAYS,
    email,
    error,
  });

@WebPages(DELETION_PAGE_PATH)
export class DeletionPagesController {
  constructor(private readonly deletion: EmailDeletionService) {}

  @Get()
  showRequestPage(): string {
    return renderRequestPage();
  }

  @Post()
  @HttpCode(200)
  @RateLimit(60, 10)
  async sendLink(
    @Body('email') emailInput: unknown,
    @Res({ passthrough: true }) response: Response,
  ): Promise<string> {
    const { dto, faults } = checkInput(DeletionLinkDto, { email: emailInput });
    if (faults.email) {
      response.status(400);
      return renderRequestPage(typeof emailInput === 'string' ? emailInput : '', faults.email);
    }
    await this.deletion.sendLink(dto.email);
    return renderView('message', {
      title: 'Check your e-mail',
      paragraphs: [
        `We wrote to ${dto.email}. If that address has an account, the e-mail holds a link that works for ${AUTH_LIMITS.codeMinutes} minutes.`,
        'Nothing is deleted until you confirm it there.',
      ],
    });
  }

  /** Does not consume `token`, so a mail scanner that follows the link deletes nothing. */
  @Get(':token')
  async showConfirmationPage(@Param('token') token: string): Promise<string> {
    const preview = await this.deletion.getPreview(token);
    return renderView('delete-account/confirm', { title: 'Delete this account?', formatDate, ...preview });
  }

  @Post(':token')
  @HttpCode(200)
  async confirmDeletion(@Param('token') token: string, @Body() dto: DeleteAccountDto): Promise<string> {
    const { subject: title, paragraphs } = buildDeletionEmail(
      await this.deletion.confirmDeletion(token, dto),
    );
    return renderView('message', { title, paragraphs });
  }
}
