import type {ledgerErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const ledger = {
  texts: {},
  errors: {
    bill_number_in_use: 'यह बिल नंबर उस वित्त वर्ष में पहले से दर्ज है।',
    order_cancelled: 'रद्द ऑर्डर का बिल नहीं बन सकता।',
  },
} satisfies Area<typeof ledgerErrors>;
