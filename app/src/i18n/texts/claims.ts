import type {claimErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const claims = {
  texts: {},
  errors: {
    out_of_stock: 'यह इनाम स्टॉक में नहीं है।',
    incentive_withdrawn: 'यह इनाम अब नहीं मिलता।',
    cost_changed: 'यह इनाम अब {{pointsCost}} पॉइंट का है। देखकर फिर से रिडीम करें।',
    claim_not_approved: 'केवल मंज़ूर क्लेम ही पूरा किया जा सकता है, वह भी एक बार।',
  },
} satisfies Area<typeof claimErrors>;
