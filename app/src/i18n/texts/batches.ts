import type {batchErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const batches = {
  texts: {
    title: ['QR batches', 'QR बैच'],
    batch: ['Batch', 'बैच'],
    numbered: ['Batch {{number}}', 'बैच {{number}}'],
    search: ['Batch number or part', 'बैच नंबर या पार्ट'],
    codes_one: ['{{count, grouped}} code', '{{count, grouped}} कोड'],
    codes_other: ['{{count, grouped}} codes', '{{count, grouped}} कोड'],
    empty: ['No batches here', 'यहाँ कोई बैच नहीं'],
    emptyHint: [
      'Make a batch of codes for a part, then print its labels.',
      'किसी पार्ट के लिए कोड का बैच बनाएँ, फिर उसके लेबल छापें।',
    ],
    statuses: {
      active: ['Released', 'जारी'],
      inactive: ['Inactive', 'इनएक्टिव'],
      recalled: ['Recalled', 'वापस मँगाया'],
    },
    create: {
      title: ['New batch', 'नया बैच'],
      quantity: ['Number of codes', 'कितने कोड'],
      quantityHint: [
        'One for each pack, up to {{limit, grouped}}.',
        'हर पैक का एक, {{limit, grouped}} तक।',
      ],
      release: ['Release now', 'अभी जारी करें'],
      releaseHint: [
        'Turn this off to release the batch when it ships.',
        'माल भेजते समय जारी करना हो तो इसे बंद रखें।',
      ],
      submit: ['Make codes', 'कोड बनाएँ'],
    },
    making: [
      'Making codes: {{generated, grouped}} of {{quantity, grouped}}',
      'कोड बन रहे हैं: {{quantity, grouped}} में से {{generated, grouped}}',
    ],
    scanned: ['Scanned', 'स्कैन हुए'],
    notScanned: ['Not yet scanned', 'स्कैन होना बाकी'],
    repeats: ['Repeats', 'दोबारा स्कैन'],
    repeatShare: ['Per 100 scanned', 'हर 100 स्कैन पर'],
    inactiveNotice: [
      'These codes are not recognised until you release the batch.',
      'बैच जारी होने तक इन कोड की पहचान नहीं होगी।',
    ],
    recalledNotice: [
      'The mechanics who scanned this batch have been told.',
      'इस बैच को स्कैन करने वाले मैकेनिकों को बता दिया गया है।',
    ],
    labels: {
      title: ['Labels', 'लेबल'],
      labels: ['Label sheets (PDF)', 'लेबल शीट (PDF)'],
      labelsHint: [
        '{{perSheet}} per A4 sheet. Print at 100%.',
        'A4, एक शीट पर {{perSheet}}। पूरे साइज़ में छापें।',
      ],
      codes: ['Codes for the printer (CSV)', 'प्रिंटर के लिए कोड (CSV)'],
      codesHint: ['One row for each label.', 'हर लेबल की एक लाइन।'],
      first: ['First label', 'पहला लेबल'],
      last: ['Last label', 'आखिरी लेबल'],
      download: ['Download', 'डाउनलोड करें'],
    },
    release: {
      action: ['Release', 'जारी करें'],
      title: ['Release batch {{number}}?', 'बैच {{number}} जारी करें?'],
      message: [
        'Its codes will scan as genuine and earn points.',
        'इसके कोड स्कैन पर असली दिखेंगे और पॉइंट देंगे।',
      ],
    },
    deactivate: {
      action: ['Deactivate', 'इनएक्टिव करें'],
      title: ['Deactivate batch {{number}}?', 'बैच {{number}} इनएक्टिव करें?'],
      message: [
        'Its codes will not be recognised until you release it again.',
        'दोबारा जारी करने तक इसके कोड की पहचान नहीं होगी।',
      ],
    },
    recall: {
      action: ['Recall', 'वापस मँगाएँ'],
      title: ['Recall batch {{number}}?', 'बैच {{number}} वापस मँगाएँ?'],
      message: [
        'Every mechanic who scanned it is told, and its packs will scan as “Recalled: do not fit”. This cannot be undone.',
        'इसे स्कैन करने वाले हर मैकेनिक को सूचना जाएगी और इसके पैक स्कैन पर “वापस मँगाया: न लगाएँ” दिखेगा। इसे वापस नहीं लिया जा सकता।',
      ],
    },
    watch: {
      title: ['Counterfeit watch', 'नकली पर नज़र'],
      codes: {
        title: ['Copies', 'कॉपी हुए कोड'],
        empty: ['No copied codes', 'कोई कोड कॉपी नहीं हुआ'],
        about: [
          'A code that several mechanics scan may have been copied onto other packs.',
          'जो कोड कई मैकेनिक स्कैन करें, वह दूसरे पैक पर कॉपी किया गया हो सकता है।',
        ],
      },
      regions: {
        title: ['Unrecognised', 'अनजान कोड'],
        empty: ['No unrecognised scans', 'कोई अनजान कोड नहीं'],
        about: [
          'Many unrecognised scans in a region suggest that copies are on sale there.',
          'किसी क्षेत्र में कई अनजान कोड स्कैन हों तो वहाँ नकली माल बिक रहा हो सकता है।',
        ],
      },
      batches: {
        title: ['Complaints', 'शिकायतें'],
        empty: ['No complaints', 'कोई शिकायत नहीं'],
        about: [
          'Several complaints about one batch may call for a recall.',
          'एक ही बैच की कई शिकायतें हों तो उसे वापस मँगाना पड़ सकता है।',
        ],
      },
      lastSeen: ['Last scan {{day}}', 'आखिरी स्कैन {{day}}'],
      mechanics_one: ['{{count, grouped}} mechanic', '{{count, grouped}} मैकेनिक'],
      mechanics_other: ['{{count, grouped}} mechanics', '{{count, grouped}} मैकेनिक'],
      scans_one: ['{{count, grouped}} scan', '{{count, grouped}} स्कैन'],
      scans_other: ['{{count, grouped}} scans', '{{count, grouped}} स्कैन'],
      complaints_one: ['{{count, grouped}} complaint', '{{count, grouped}} शिकायत'],
      complaints_other: ['{{count, grouped}} complaints', '{{count, grouped}} शिकायतें'],
    },
  },
  errors: {
    batch_already_recalled: 'यह बैच वापस मँगाया जा चुका है, अब इसे बदला नहीं जा सकता।',
  },
} satisfies Area<typeof batchErrors>;
