import { appLinkPath, readAppLink } from '@cuetown/contract';
import { Get, Param } from '@nestjs/common';
import { notFound } from '../common/refusal.js';
import { renderView } from '../common/views.js';
import { Settings } from '../config/settings.js';
import { legalDocument } from './legal-documents.js';
import { WebPages } from './web-pages.js';

@WebPages()
export class PublicPagesController {
  constructor(private readonly settings: Settings) {}

  /** Only hands over to the app, so a mail scanner that opens a sign-in link spends nothing. */
  @Get('open/:kind/:value')
  openApp(@Param('kind') kind: string, @Param('value') value: string): string {
    const link = readAppLink(`${kind}/${value}`);
    if (!link) throw notFound('link');
    return renderView('message', {
      title: 'Continue in the app',
      paragraphs: ['Open this page on a phone that has Cuetown installed.'],
      action: { label: 'Open Cuetown', url: this.settings.APP_URL + appLinkPath(link) },
    });
  }

  @Get('terms')
  terms(): string {
    return renderView('legal', legalDocument('terms', this.settings));
  }

  @Get('privacy')
  privacy(): string {
    return renderView('legal', legalDocument('privacy', this.settings));
  }
}
