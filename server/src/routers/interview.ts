import type { Route } from './route.js';

export const INTERVIEW_ROUTES: Route[] = [];
