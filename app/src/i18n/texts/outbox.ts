import type {Area} from '../area';

export const outbox = {
  texts: {
    title: ['Outbox', 'आउटबॉक्स'],
    empty: {
      title: ['Nothing is waiting', 'कुछ भेजना बाकी नहीं'],
      message: [
        'What you queue without signal waits here, and goes by itself once you are back online.',
        'बिना नेटवर्क के कतार में डाली गई एंट्री यहाँ रहती है, और नेटवर्क आते ही अपने आप चली जाती है।',
      ],
    },
    needsAttention: ['Needs attention', 'ध्यान दें'],
    waiting: ['Waiting to send', 'भेजना बाकी'],
    waitingForSignal: [
      'Saved on this device. Sending starts by itself when you are back online.',
      'इस डिवाइस में सेव है। नेटवर्क आते ही अपने आप चला जाएगा।',
    ],
    heldUntil: ['Goes after {{when}}', '{{when}} के बाद जाएगा'],
    sent: ['Sent', 'भेजे गए'],
    clear: ['Clear', 'साफ़ करें'],
    sendNow: ['Send now', 'अभी भेजें'],
    sendAgain: ['Send again', 'फिर भेजें'],
    nowSent: ['It has reached the company.', 'यह कंपनी तक पहुँच गया।'],
    queued: ['Queued. It will go as soon as it can.', 'कतार में है। मौका मिलते ही चला जाएगा।'],
    states: {
      waiting: ['Queued', 'कतार में'],
      refused: ['Not sent', 'नहीं गया'],
      sent: ['Sent', 'भेजा गया'],
    },
    kinds: {
      scan: ['Scan', 'स्कैन'],
      payment: ['Payment', 'पेमेंट'],
      order: ['Order', 'ऑर्डर'],
      followUp: ['Collection note', 'वसूली का नोट'],
    },
    discard: {
      scan: ['Discard this scan?', 'यह स्कैन हटा दें?'],
      payment: ['Discard this payment?', 'यह पेमेंट हटा दें?'],
      order: ['Discard this order?', 'यह ऑर्डर हटा दें?'],
      followUp: ['Discard this note?', 'यह नोट हटा दें?'],
      message: [
        'It will not be sent, and cannot be brought back.',
        'यह भेजा नहीं जाएगा, और वापस नहीं आ सकेगा।',
      ],
    },
    scan: {
      earned_one: [
        'Your queued scans earned {{count}} point.',
        'कतार वाले स्कैन से {{count}} पॉइंट मिला।',
      ],
      earned_other: [
        'Your queued scans earned {{count, grouped}} points.',
        'कतार वाले स्कैन से {{count, grouped}} पॉइंट मिले।',
      ],
      overLimit_one: [
        '{{count}} scan is over the daily limit',
        '{{count}} स्कैन दिन की सीमा से ऊपर है',
      ],
      overLimit_other: [
        '{{count}} scans are over the daily limit',
        '{{count}} स्कैन दिन की सीमा से ऊपर हैं',
      ],
      limit: [
        '{{limit}} scans count each day. The rest are kept here.',
        'एक दिन में {{limit}} स्कैन गिने जाते हैं। बाकी यहाँ रखे हैं।',
      ],
    },
    order: {
      parts_one: ['{{count}} part', '{{count}} पार्ट'],
      parts_other: ['{{count}} parts', '{{count}} पार्ट'],
      review: ['Review changes', 'बदलाव देखें'],
      changed: ['Prices have changed', 'रेट बदल गए हैं'],
      quantity: ['Quantity', 'मात्रा'],
      oldPrice: ['Old price', 'पुराना रेट'],
      newPrice: ['New price', 'नया रेट'],
      nothingLeft: [
        'None of these parts is sold any more, so the order cannot be placed.',
        'इनमें से कोई पार्ट अब नहीं बिकता, इसलिए ऑर्डर नहीं हो सकता।',
      ],
      oldTotal: ['Old total', 'पुरानी कुल रकम'],
      newTotal: ['New total, before GST', 'नई कुल रकम, GST अलग'],
    },
    payment: {
      fix: ['Fix and resend', 'सुधारकर भेजें'],
      fixTitle: ['Correct the payment', 'पेमेंट सुधारें'],
    },
  },
} satisfies Area;
