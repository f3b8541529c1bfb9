import type { Route } from './route.js';

export const IELTS_ROUTES: Route[] = [];
