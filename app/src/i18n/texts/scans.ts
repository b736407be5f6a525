import type {scanErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const scans = {
  texts: {},
  errors: {
    scan_limit_reached: 'आज के {{limit}} स्कैन पूरे हो चुके हैं।',
  },
} satisfies Area<typeof scanErrors>;
