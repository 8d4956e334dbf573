import { registerChangeRoutes } from './changes/routes';
import { registerExportRoutes } from './exports/routes';
import { registerFileRoutes } from './files/routes';
import { registerTemplateRoutes } from './forms/routes';
import { registerGroupRoutes } from './groups/routes';
import { registerHistoryRoutes } from './history/routes';
import type { RegisterRoutes } from './http/routing';
import { registerImportRoutes } from './imports/routes';
import { cleanupJob } from './jobs/cleanup';
import type { Job } from './jobs/job';
import { sendMailJob } from './mail/jobs';
import { registerInviteRoutes } from './members/invite-routes';
import { registerMemberRoutes } from './members/routes';
import { NOTIFICATION_JOBS } from './notifications/jobs';
import { registerNotificationRoutes } from './notifications/routes';
import { registerOrganisationRoutes } from './organisations/routes';
import { registerOverviewRoutes } from './overview/routes';
import { REQUEST_JOBS } from './requests/jobs';
import { registerRequestRoutes } from './requests/routes';
import { registerResultRoutes } from './results/routes';
import { SCHEDULE_JOBS } from './schedules/jobs';
import { registerScheduleRoutes } from './schedules/routes';
import { registerSignInRoutes } from './sign-in/routes';
import { registerSiteRoutes } from './sites/routes';
import { registerTaskRoutes } from './tasks/routes';

export const ROUTES: RegisterRoutes[] = [
  registerSignInRoutes,
  registerOrganisationRoutes,
  registerMemberRoutes,
  registerInviteRoutes,
  registerTemplateRoutes,
  registerTaskRoutes,
  registerGroupRoutes,
  registerHistoryRoutes,
  registerFileRoutes,
  registerRequestRoutes,
  registerScheduleRoutes,
  registerNotificationRoutes,
  registerImportRoutes,
  registerSiteRoutes,
  registerOverviewRoutes,
  registerResultRoutes,
  registerExportRoutes,
  registerChangeRoutes,
];

export const JOBS: Job[] = [sendMailJob, cleanupJob, ...REQUEST_JOBS, ...SCHEDULE_JOBS, ...NOTIFICATION_JOBS];
