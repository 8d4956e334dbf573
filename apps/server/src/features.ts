import { registerChangeRoutes } from './changes/routes';
import { registerFileRoutes } from './files/routes';
import { registerTemplateRoutes } from './forms/routes';
import { registerGroupRoutes } from './groups/routes';
import { registerHistoryRoutes } from './history/routes';
import type { RegisterRoutes } from './http/routing';
import type { Job } from './jobs/job';
import { sendMailJob } from './mail/jobs';
import { registerInviteRoutes } from './members/invite-routes';
import { registerMemberRoutes } from './members/routes';
import { registerOrganisationRoutes } from './organisations/routes';
import { registerSignInRoutes } from './sign-in/routes';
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
  registerChangeRoutes,
];

export const JOBS: Job[] = [sendMailJob];
