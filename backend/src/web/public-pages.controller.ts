import { Get } from '@nestjs/common';
import { renderView } from '../common/views.js';
import { Settings } from '../config/settings.js';
import { legalDocument } from './legal-documents.js';
import { WebPages } from './web-pages.js';

@WebPages()
export class PublicPagesController {
  constructor(private readonly settings: Settings) {}

  @Get('terms')
  terms(): string {
    return renderView('legal', legalDocument('terms', this.settings));
  }

  @Get('privacy')
  privacy(): string {
    return renderView('legal', legalDocument('privacy', this.settings));
  }
}
