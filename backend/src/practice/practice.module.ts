import { Module } from '@nestjs/common';
import { PracticeController } from './practice.controller.js';
import { PracticeData } from './practice.data.js';
import { OwnPractice } from './practice.own-content.js';
import { PracticeService } from './practice.service.js';

@Module({ controllers: [PracticeController], providers: [OwnPractice, PracticeData, PracticeService] })
export class PracticeModule {}
