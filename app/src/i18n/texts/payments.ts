import type {paymentErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const payments = {
  texts: {},
  errors: {
    cheque_not_due: 'आगे की तारीख का चेक उस तारीख से पहले वेरिफ़ाई नहीं हो सकता।',
    payment_not_verified: 'सिर्फ़ वेरिफ़ाई हुआ पेमेंट ही वापस लिया जा सकता है।',
    paid_in_future: 'आगे की तारीख सिर्फ़ चेक पर चल सकती है।',
  },
} satisfies Area<typeof paymentErrors>;
