import {
  EditPracticeDto,
  LogPracticeDto,
  PageQuery,
  PracticeWeeksQuery,
  type Page,
  type PracticeSession,
  type PracticeWeek,
} from '@cuetown/contract';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Me, type Viewer } from '../accounts/caller.js';
import { IdParam } from '../common/http/validation.js';
import { PracticeService } from './practice.service.js';

@ApiTags('Practice')
@Controller('practice-sessions')
export class PracticeController {
  constructor(private readonly practice: PracticeService) {}

  @Get()
  @ApiOperation({ summary: 'My practice sessions, the latest date first' })
  list(@Me() viewer: Viewer, @Query() query: PageQuery): Promise<Page<PracticeSession>> {
    return this.practice.list(viewer.id, query);
  }

  @Get('weeks')
  @ApiOperation({ summary: 'My total for each week, Monday to Sunday, in which I practised' })
  weeks(@Me() viewer: Viewer, @Query() query: PracticeWeeksQuery): Promise<Page<PracticeWeek>> {
    return this.practice.weeks(viewer.id, query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'One of my practice sessions' })
  read(@Me() viewer: Viewer, @IdParam() id: string): Promise<PracticeSession> {
    return this.practice.read(viewer.id, id);
  }

  @Post()
  @ApiOperation({ summary: 'Log a practice session' })
  log(@Me() viewer: Viewer, @Body() dto: LogPracticeDto): Promise<PracticeSession> {
    return this.practice.log(viewer.id, dto);
  }

  @Patch(':id')
  @ApiOperation({ summary: 'Edit a practice session' })
  edit(@Me() viewer: Viewer, @IdParam() id: string, @Body() dto: EditPracticeDto): Promise<PracticeSession> {
    return this.practice.edit(viewer.id, id, dto);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete a practice session' })
  delete(@Me() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.practice.delete(viewer.id, id);
  }
}
