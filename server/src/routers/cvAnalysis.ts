import type { Route } from './route.js';

export const CV_ANALYSIS_ROUTES: Route[] = [];
