import { LEGAL_DOCUMENTS, type LegalDocument } from '@cuetown/contract';
import { Controller, Get, Param } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { OpenTo } from '../accounts/access.guard.js';
import { notFound } from '../common/refusal.js';
import { Settings } from '../config/settings.js';
import { legalDocument } from './legal-documents.js';

@ApiTags('Legal')
@Controller('legal')
@OpenTo('anyone')
export class LegalController {
  constructor(private readonly settings: Settings) {}

  @Get(':name')
  @ApiOperation({ summary: 'The "terms" or the "privacy" notice, with the contact address', security: [] })
  read(@Param('name') asked: string): LegalDocument {
    const name = LEGAL_DOCUMENTS.find((known) => known === asked);
    if (!name) throw notFound('document');
    return legalDocument(name, this.settings);
  }
}
