import * as z from 'zod';
import {byId, clientId, pageOf, paging, stored} from './fields.ts';
import {userWithDues} from './retailers.ts';
import {defineRoutes} from './route.ts';

export const deletionStatuses = ['open', 'done'] as const;
export type DeletionStatus = (typeof deletionStatuses)[number];

const deletionRequest = z.object({
  id: stored.id,
  userId: stored.id,
  status: z.enum(deletionStatuses),
  createdAt: stored.instant,
});
export type DeletionRequest = z.output<typeof deletionRequest>;

const listedDeletion = deletionRequest.extend(
  userWithDues.pick({
    role: true,
    name: true,
    phone: true,
    shopName: true,
    erasedAt: true,
    balance: true,
    overdue: true,
  }).shape,
);
export type ListedDeletion = z.output<typeof listedDeletion>;

const newDeletionRequest = z.object({clientId});
export type NewDeletionRequest = z.output<typeof newDeletionRequest>;

const deletionFilters = paging.extend({status: z.enum(deletionStatuses).optional()});
export type DeletionFilters = z.output<typeof deletionFilters>;

export const deletionRoutes = defineRoutes({
  request: {
    method: 'POST',
    path: '/deletion-requests',
    summary: 'Ask for your account to be deleted; asking again gives the same request',
    input: newDeletionRequest,
    answer: deletionRequest,
  },
  list: {
    method: 'GET',
    path: '/deletion-requests',
    summary: 'Deletion requests, oldest first',
    input: deletionFilters,
    answer: pageOf(listedDeletion),
  },
  complete: {
    method: 'POST',
    path: '/deletion-requests/:id/complete',
    summary: "Erase the person's details and end their sign-ins",
    input: byId,
    answer: deletionRequest,
  },
});
