import { CreateReportDto, type Report } from '@cuetown/contract';
import { Body, Controller, Post } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Me, type Viewer } from '../accounts/caller.js';
import { ReportsService } from './reports.service.js';

@ApiTags('Reports')
@Controller('reports')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post()
  @ApiOperation({ summary: 'Report something to the moderators; reporting it again updates my open report' })
  create(@Me() viewer: Viewer, @Body() dto: CreateReportDto): Promise<Report> {
    return this.reports.create(viewer.id, dto);
  }
}
