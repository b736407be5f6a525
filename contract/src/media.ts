import * as z from 'zod';
import {byId} from './fields.ts';
import {limits} from './limits.ts';
import {defineErrors, defineRoutes, file, nothing} from './route.ts';

const mediaRequest = byId.extend({size: z.enum(['thumbnail']).optional()});
export type MediaRequest = z.output<typeof mediaRequest>;

export const mediaRoutes = defineRoutes({
  upload: {
    method: 'POST',
    path: '/media',
    summary: "Upload a photo, or an admin's PDF",
    upload: {maxBytes: limits.uploadBytes},
    input: nothing,
    answer: z.object({url: z.string()}),
  },
  open: {
    method: 'GET',
    path: '/media/:id',
    summary: 'An upload, for those who may read its record',
    input: mediaRequest,
    answer: file,
  },
});

export const mediaErrors = defineErrors({
  file_missing: [400, 'The file is missing. Add it again, or send without it.'],
  not_an_image: [422, 'That file is not a photo. Use a JPEG, PNG or WebP picture.'],
  too_many_pixels: [413, 'That photo is too large. The limit is {{megapixels}} megapixels.'],
  upload_not_yours: [422, 'That file is not one of your uploads. Add it again.'],
});
