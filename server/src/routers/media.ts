import type { Route } from './route.js';

export const MEDIA_ROUTES: Route[] = [];
