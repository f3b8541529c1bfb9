import { defineRoute, type Route } from './route.js';
import { accountSchema } from '../schemas/account.js';
import { deleteAccount } from '../services/account/deleteAccount.js';
import { getAccount } from '../services/account/getAccount.js';

export const ACCOUNT_ROUTES: Route[] = [
  defineRoute({
    method: 'get',
    path: '/account',
    operationId: 'getAccount',
    summary: 'Get the user, their entitlement and their quota usage',
    response: accountSchema,
    handle: ({ context, userId }) => getAccount(context, userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Delete the account and everything that the server holds about it',
    handle: ({ context, userId }) => deleteAccount(context, userId),
  }),
];
