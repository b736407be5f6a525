import type {pointsErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const points = {
  texts: {},
  errors: {
    not_enough_points: 'आपके पास पूरे पॉइंट नहीं हैं। {{short}} और चाहिए।',
    earns_no_points: 'पॉइंट केवल रिटेलर और मैकेनिक को मिलते हैं।',
  },
} satisfies Area<typeof pointsErrors>;
