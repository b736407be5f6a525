import type {claimErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const claims = {
  texts: {
    title: ['Claims', 'क्लेम'],
    claim: ['Claim', 'क्लेम'],
    new: ['New claim', 'नया क्लेम'],
    none: ['No claims yet', 'अभी कोई क्लेम नहीं'],
    noneHint: [
      'Redeem a reward or report a faulty part, and follow it here.',
      'इनाम रिडीम करें या खराब पार्ट की शिकायत करें, और उसका हाल यहाँ देखें।',
    ],
    kinds: {
      product_issue: ['Product issue', 'पार्ट में खराबी'],
      redemption: ['Reward redemption', 'इनाम रिडीम'],
    },
    statuses: {
      submitted: ['Submitted', 'भेजा गया'],
      approved: ['Approved', 'मंज़ूर'],
      rejected: ['Rejected', 'नामंज़ूर'],
      fulfilled: ['Fulfilled', 'पूरा हुआ'],
    },
    pointsHeld: ['The points are held until this is decided.', 'फ़ैसला होने तक पॉइंट रुके रहेंगे।'],
    pointsBack: ['The points have been given back.', 'पॉइंट वापस कर दिए गए हैं।'],
    pointsHistory: ['Points and history', 'पॉइंट और हिस्ट्री'],
    form: {
      kind: ['Type', 'किस तरह का'],
      reward: ['Reward', 'इनाम'],
      scan: ['Linked scan', 'जुड़ा हुआ स्कैन'],
      reportedPack: ['The pack you are reporting', 'जिस पैक की शिकायत है'],
      description: ['Description', 'जानकारी'],
      issueHint: [
        'What is wrong, and where did the pack come from?',
        'क्या खराबी है, और पैक कहाँ से लिया?',
      ],
      photos: ['Photos (up to {{count}})', 'फ़ोटो ({{count}} तक)'],
      submit: ['Submit claim', 'क्लेम भेजें'],
      sent: ['Claim sent to the company', 'क्लेम कंपनी को भेज दिया'],
    },
    review: {
      submitted: ['To decide', 'फ़ैसला बाकी'],
      approved: ['To fulfil', 'पूरा करना बाकी'],
      all: ['All claims', 'सभी क्लेम'],
      search: ['Name, shop or phone', 'नाम, दुकान या फ़ोन'],
      empty: {
        submitted: ['No claims to decide', 'किसी क्लेम का फ़ैसला बाकी नहीं'],
        approved: ['No claims to fulfil', 'कोई क्लेम पूरा करना बाकी नहीं'],
        all: ['No claims yet', 'अभी कोई क्लेम नहीं'],
      },
      emptyHint: [
        'Redemptions and product issues from retailers and mechanics come here.',
        'रिटेलर और मैकेनिक के इनाम और खराबी के क्लेम यहाँ आते हैं।',
      ],
      reject: ['Reject claim', 'क्लेम नामंज़ूर करें'],
      rejectHint: ['{{name}} will see your reason', '{{name}} को आपकी वजह दिखेगी'],
      fulfil: ['Mark fulfilled', 'पूरा हुआ दर्ज करें'],
      fulfilTitle: ['Mark as fulfilled?', 'पूरा हुआ दर्ज करें?'],
      fulfilHint: [
        'Do this once {{name}} has the reward or replacement. It cannot be undone.',
        '{{name}} को इनाम या बदला हुआ पार्ट मिल जाने पर ही करें। इसे वापस नहीं लिया जा सकता।',
      ],
      done: {
        approve: [
          'Claim approved. It now waits to be fulfilled.',
          'क्लेम मंज़ूर हुआ। अब इसे पूरा करना बाकी है।',
        ],
        reject: ['Claim rejected', 'क्लेम नामंज़ूर हुआ'],
        fulfil: ['Claim fulfilled', 'क्लेम पूरा हुआ'],
      },
    },
  },
  errors: {
    out_of_stock: 'यह इनाम स्टॉक में नहीं है।',
    incentive_withdrawn: 'यह इनाम अब नहीं मिलता।',
    cost_changed: 'यह इनाम अब {{pointsCost}} पॉइंट का है। देखकर फिर से रिडीम करें।',
    claim_not_approved: 'सिर्फ़ मंज़ूर क्लेम ही पूरा किया जा सकता है, वह भी एक बार।',
  },
} satisfies Area<typeof claimErrors>;
