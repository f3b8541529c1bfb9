import { ACCOUNT_ROUTES } from './account.js';
import { AUTH_ROUTES } from './auth.js';
import { CV_ANALYSIS_ROUTES } from './cvAnalysis.js';
import { CV_BUILDER_ROUTES } from './cvBuilder.js';
import { IELTS_ROUTES } from './ielts.js';
import { INTERVIEW_ROUTES } from './interview.js';
import { MEDIA_ROUTES } from './media.js';
import type { Route } from './route.js';
import { SYSTEM_ROUTES } from './system.js';

export const ROUTES: Route[] = [
  ...SYSTEM_ROUTES,
  ...AUTH_ROUTES,
  ...ACCOUNT_ROUTES,
  ...INTERVIEW_ROUTES,
  ...MEDIA_ROUTES,
  ...IELTS_ROUTES,
  ...CV_BUILDER_ROUTES,
  ...CV_ANALYSIS_ROUTES,
];
