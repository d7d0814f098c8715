import { drawMarkedPlan, type PlanJob } from '../exports/plan/draw-marked-plan';
import { drawSiteReport, type ReportJob } from '../exports/report/draw-site-report';
import { printPhoto } from '../exports/report/print-photo';
import type { JobTools } from './tools';

export function exportJobs(tools: JobTools) {
  return {
    drawMarkedPlan: (job: PlanJob) => drawMarkedPlan(tools, job),
    drawSiteReport: (job: ReportJob) => drawSiteReport(tools, job),
    printPhoto: (uri: string) => printPhoto(tools, uri),
  };
}
