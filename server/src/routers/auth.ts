import type { Route } from './route.js';

export const AUTH_ROUTES: Route[] = [];
