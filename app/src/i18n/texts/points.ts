import type {pointsErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const points = {
  texts: {
    title: ['Points', 'पॉइंट'],
    andClaims: ['Points & claims', 'पॉइंट और क्लेम'],
    amount_one: ['{{count, grouped}} point', '{{count, grouped}} पॉइंट'],
    amount_other: ['{{count, grouped}} points', '{{count, grouped}} पॉइंट'],
    balance: ['Points balance', 'पॉइंट बैलेंस'],
    pending: ['{{count, grouped}} pending', '{{count, grouped}} पेंडिंग'],
    belowZero: [
      'A return or deduction took the balance below zero. New points make that up first.',
      'माल वापसी या कटौती से बैलेंस शून्य से नीचे है। नए पॉइंट से पहले इसकी भरपाई होगी।',
    ],
    history: ['Points history', 'पॉइंट हिस्ट्री'],
    none: ['No points yet', 'अभी कोई पॉइंट नहीं'],
    noneHint: [
      'Points that are earned, spent or adjusted will show here.',
      'कमाए, खर्च किए या बदले गए पॉइंट यहाँ दिखेंगे।',
    ],
    earnBy: {
      scanning: [
        'Scan the code on a pack to earn your first points.',
        'पहले पॉइंट पाने के लिए पैक का कोड स्कैन करें।',
      ],
      ordering: [
        'Place an order. Its points come when it is delivered.',
        'ऑर्डर करें। डिलीवरी होने पर उसके पॉइंट मिलेंगे।',
      ],
    },
    entries: {
      scan: ['Genuine pack scanned', 'असली पैक स्कैन किया'],
      delivery: ['Order {{number}} delivered', 'ऑर्डर {{number}} डिलीवर हुआ'],
      return: ['Return on order {{number}}', 'ऑर्डर {{number}} का माल वापस'],
      returnUndone: ['Return on order {{number}} cancelled', 'ऑर्डर {{number}} की वापसी रद्द'],
      redemption: ['Reward redeemed', 'इनाम रिडीम किया'],
      added: ['Added by the company', 'कंपनी ने जोड़े'],
      deducted: ['Deducted by the company', 'कंपनी ने काटे'],
    },
    statuses: {pending: ['Pending', 'पेंडिंग'], reversed: ['Given back', 'वापस मिले']},
    adjust: {
      title: ['Adjust points', 'पॉइंट घटाएँ-बढ़ाएँ'],
      action: ['Adjust', 'बदलें'],
      direction: ['Add or deduct', 'जोड़ें या काटें'],
      deduct: ['Deduct', 'काटें'],
      addPoints: ['Add points', 'पॉइंट जोड़ें'],
      deductPoints: ['Deduct points', 'पॉइंट काटें'],
      reasonHint: ['They will see this in their history.', 'यह उन्हें अपनी हिस्ट्री में दिखेगी।'],
      done: ['Points adjusted', 'पॉइंट बदल दिए गए'],
    },
  },
  errors: {
    not_enough_points: 'आपके पास पूरे पॉइंट नहीं हैं। {{short}} और चाहिए।',
    earns_no_points: 'पॉइंट सिर्फ़ रिटेलर और मैकेनिक को मिलते हैं।',
  },
} satisfies Area<typeof pointsErrors>;
