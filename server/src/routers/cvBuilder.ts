import type { Route } from './route.js';

export const CV_BUILDER_ROUTES: Route[] = [];
