import * as z from 'zod';
import {byId} from './fields.ts';
import {defineErrors, defineRoutes, file, nothing} from './route.ts';

export const mediaRoutes = defineRoutes({
  upload: {
    method: 'POST',
    path: '/media',
    summary: "Upload a photo, or an admin's PDF",
    upload: true,
    input: nothing,
    answer: z.object({url: z.string()}),
  },
  open: {
    method: 'GET',
    path: '/media/:id',
    summary: 'An upload, for those who may read its record',
    input: byId.extend({size: z.enum(['thumbnail']).optional()}),
    answer: file,
  },
});

export const mediaErrors = defineErrors({
  upload_not_yours: [422, 'That file is not one of your uploads. Add it again.'],
});
