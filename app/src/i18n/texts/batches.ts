import type {batchErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const batches = {
  texts: {},
  errors: {
    batch_already_recalled: 'यह बैच वापस मँगाया जा चुका है, अब इसे बदला नहीं जा सकता।',
    label_range_invalid: '1 से {{quantity}} तक के लेबल चुनें, छोटा नंबर पहले लिखें।',
  },
} satisfies Area<typeof batchErrors>;
