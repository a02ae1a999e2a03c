import { Module } from '@nestjs/common';
import { LegalController } from './legal.controller.js';
import { PublicPagesController } from './public-pages.controller.js';

@Module({ controllers: [LegalController, PublicPagesController] })
export class WebModule {}
