import type {ledgerErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const ledger = {
  texts: {},
  errors: {
    bill_number_in_use: 'यह बिल नंबर उस वित्त वर्ष में पहले से दर्ज है।',
    already_reversed: 'यह एंट्री पहले ही रिवर्स हो चुकी है।',
    dated_in_future: 'तारीख आज के बाद की नहीं हो सकती।',
    return_not_delivered: 'माल सिर्फ़ डिलीवर हुए ऑर्डर से वापस हो सकता है।',
    return_too_big: 'इस ऑर्डर से अब ज़्यादा से ज़्यादा {{left}} का माल वापस हो सकता है।',
    order_cancelled: 'रद्द ऑर्डर का बिल नहीं बन सकता।',
  },
} satisfies Area<typeof ledgerErrors>;
