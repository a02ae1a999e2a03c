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
import { Refusal } from '../common/refusal.js';
import { renderView } from '../common/views.js';
import { Settings } from '../config/settings.js';
import { WebPages } from '../web/web-pages.js';
import { DELETION_PAGE_PATH, EmailDeletionService } from './email-deletion.service.js';
import { buildDeletionEmail, formatDate, formatDateTime } from './deletion-emails.js';

const renderRequestPage = (email = '', error = '') =>
  renderView('delete-account/request', {
    title: 'Delete your account',
    days: PURGE_AFTER_DAYS,
    email,
    error,
  });

/** Rethrows any `error` but `link_expired`, which a reload or a double click after confirming also causes. */
function renderExpiredLinkPage(error: unknown, response: Response): string {
  if (!(error instanceof Refusal) || error.reply.code !== 'link_expired') throw error;
  response.status(error.reply.statusCode);
  return renderView('message', {
    title: 'Link no longer valid',
    paragraphs: [
      'This link has expired or was already used.',
      'If you have already confirmed, your account is being deleted, and we have e-mailed you the date. Otherwise nothing has changed.',
    ],
    action: { label: 'Ask for a new link', url: `/${DELETION_PAGE_PATH}` },
  });
}

@WebPages(DELETION_PAGE_PATH)
export class DeletionPagesController {
  constructor(
    private readonly settings: Settings,
    private readonly deletion: EmailDeletionService,
  ) {}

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
      action: { label: 'Use another address', url: `/${DELETION_PAGE_PATH}` },
    });
  }

  /** Does not consume `token`, so a mail scanner that follows the link deletes nothing. */
  @Get(':token')
  async showConfirmationPage(
    @Param('token') token: string,
    @Res({ passthrough: true }) response: Response,
  ): Promise<string> {
    try {
      const preview = await this.deletion.getPreview(token);
      return renderView('delete-account/confirm', {
        title: 'Delete this account?',
        formatDate,
        formatDateTime,
        ...preview,
      });
    } catch (error) {
      return renderExpiredLinkPage(error, response);
    }
  }

  @Post(':token')
  @HttpCode(200)
  async confirmDeletion(
    @Param('token') token: string,
    @Body() dto: DeleteAccountDto,
    @Res({ passthrough: true }) response: Response,
  ): Promise<string> {
    try {
      const reply = await this.deletion.confirmDeletion(token, dto);
      const { subject: title, paragraphs } = buildDeletionEmail(reply, this.settings.CONTACT_EMAIL);
      return renderView('message', { title, paragraphs });
    } catch (error) {
      return renderExpiredLinkPage(error, response);
    }
  }
}
