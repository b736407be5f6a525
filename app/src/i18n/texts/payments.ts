import type {paymentErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const payments = {
  texts: {
    title: ['Payments', 'पेमेंट'],
    record: ['Record payment', 'पेमेंट दर्ज करें'],
    countsOnceVerified: ['It counts once it is verified', 'वेरिफ़ाई होने पर ही बकाया घटेगा'],
    recorded: ['Recorded. It now waits to be verified.', 'दर्ज हो गया। अब वेरिफ़ाई होना बाकी है।'],
    mode: ['Paid by', 'पेमेंट का तरीका'],
    modes: {
      cash: ['Cash', 'नकद'],
      bank_transfer: ['Bank transfer', 'बैंक ट्रांसफ़र'],
      cheque: ['Cheque', 'चेक'],
      upi: ['UPI', 'UPI'],
    },
    references: {
      bank_transfer: ['Reference (UTR)', 'रेफ़रेंस (UTR)'],
      cheque: ['Cheque number', 'चेक नंबर'],
      upi: ['Reference (UPI transaction)', 'रेफ़रेंस (UPI ट्रांज़ैक्शन)'],
    },
    paidOn: ['Paid on', 'पेमेंट की तारीख'],
    chequeDate: ['Date on the cheque', 'चेक की तारीख'],
    receipt: ['Receipt', 'रसीद'],
    recordedBy: ['Recorded by', 'किसने दर्ज किया'],
    recordedAt: ['Recorded on', 'कब दर्ज हुआ'],
    statuses: {
      pending_verification: ['Pending', 'पेंडिंग'],
      verified: ['Verified', 'वेरिफ़ाइड'],
      rejected: ['Rejected', 'नामंज़ूर'],
      bounced: ['Bounced', 'बाउंस हुआ'],
    },
    postDated: ['Post-dated', 'आगे की तारीख'],
    verifyFrom: [
      'Post-dated. It can be approved from {{day}}.',
      'चेक आगे की तारीख का है। यह {{day}} से मंज़ूर हो सकेगा।',
    ],
    repeat: {
      title: ['Likely repeat', 'शायद दोबारा दर्ज'],
      credited: ['Credited, but a likely repeat', 'जमा हुआ, पर शायद दोबारा दर्ज है'],
      message: [
        'Another payment of this amount has the same reference or a close date.',
        'इसी रकम का एक और पेमेंट इसी रेफ़रेंस या आसपास की तारीख से दर्ज है।',
      ],
      compare: ['See it', 'उसे देखें'],
    },
    reject: ['Reject payment', 'पेमेंट नामंज़ूर करें'],
    decided: {
      approve: ['Payment credited to the ledger', 'पेमेंट खाते में जमा हो गया'],
      reject: ['Payment rejected', 'पेमेंट नामंज़ूर हो गया'],
    },
    bounce: {
      title: ['Mark as bounced', 'बाउंस दर्ज करें'],
      effect: [
        'The retailer will owe this amount again. This cannot be undone.',
        'यह रकम रिटेलर पर फिर बकाया हो जाएगी। इसे वापस नहीं लिया जा सकता।',
      ],
      charge: ['Bounce charge', 'बाउंस चार्ज'],
      done: ['Marked as bounced', 'बाउंस दर्ज हो गया'],
    },
    noneWaiting: ['No payments to verify', 'वेरिफ़ाई करने को कोई पेमेंट नहीं'],
    noneWaitingHint: [
      'What retailers and salesmen record comes here first.',
      'रिटेलर और सेल्समैन के दर्ज किए पेमेंट पहले यहाँ आते हैं।',
    ],
    empty: ['No payments here', 'यहाँ कोई पेमेंट नहीं'],
    emptyHint: [
      'Try other filters, or record one from a retailer’s ledger.',
      'फ़िल्टर बदलकर देखें, या रिटेलर के खाते से पेमेंट दर्ज करें।',
    ],
  },
  errors: {
    cheque_not_due: 'आगे की तारीख का चेक उस तारीख से पहले वेरिफ़ाई नहीं हो सकता।',
    payment_not_verified: 'सिर्फ़ वेरिफ़ाई हुआ पेमेंट ही वापस लिया जा सकता है।',
    paid_in_future: 'आगे की तारीख सिर्फ़ चेक पर चल सकती है।',
  },
} satisfies Area<typeof paymentErrors>;
