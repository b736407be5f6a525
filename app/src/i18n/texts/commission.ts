import type {commissionErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const commission = {
  texts: {
    title: ['Commission', 'कमीशन'],
    statuses: {accrued: ['Accrued', 'बाकी'], paid: ['Paid', 'चुकाया']},
    sum: {
      delivery: ['{{rate}}% of {{value}}', '{{value}} का {{rate}}%'],
      return: ['{{rate}}% of {{value}} returned', '{{value}} की वापसी का {{rate}}%'],
      reversedReturn: [
        '{{rate}}% of {{value}}, return reversed',
        '{{value}} का {{rate}}%, वापसी रद्द',
      ],
    },
    allSalesmen: ['All salesmen', 'सभी सेल्समैन'],
    searchSalesmen: ['Salesman’s name', 'सेल्समैन का नाम'],
    noSalesmen: ['No salesmen yet', 'अभी कोई सेल्समैन नहीं'],
    noSalesmenHint: ['Add one under Manage, in Users.', 'मैनेज में जाकर यूज़र में सेल्समैन जोड़ें।'],
    empty: ['No commission here', 'यहाँ कोई कमीशन नहीं'],
    emptyHint: [
      'Commission is earned when an order is delivered.',
      'ऑर्डर डिलीवर होने पर कमीशन बनता है।',
    ],
    paying: {
      mark: ['Mark paid', 'चुकाया दर्ज करें'],
      markAll: ['Mark all paid', 'सब चुकाया दर्ज करें'],
      question: ['Mark {{amount}} as paid?', '{{amount}} को चुकाया दर्ज करें?'],
      consequence: [
        '{{name}} will see it as paid. This cannot be undone.',
        '{{name}} को यह चुकाया हुआ दिखेगा। इसे वापस नहीं लिया जा सकता।',
      ],
      done: ['Marked as paid', 'चुकाया दर्ज हो गया'],
      owedTo: ['Not yet paid to {{name}}', '{{name}} को देना बाकी'],
      entries_one: ['In {{count}} entry below', 'नीचे की {{count}} एंट्री में'],
      entries_other: ['In {{count, grouped}} entries below', 'नीचे की {{count, grouped}} एंट्री में'],
      chooseSalesman: [
        'Choose a salesman to mark all of his commission as paid at once.',
        'पूरा कमीशन एक साथ चुकाया दर्ज करने के लिए सेल्समैन चुनें।',
      ],
    },
    performance: {
      title: ['Performance', 'परफ़ॉर्मेंस'],
      deliveredIn: ['Delivered in {{month}}', '{{month}} में डिलीवर हुआ'],
      sixMonths: ['Delivered, last 6 months', 'पिछले 6 महीनों की डिलीवरी'],
      unpaid: ['Not yet paid to you', 'आपको मिलना बाकी'],
    },
    targets: {
      title: ['Targets', 'टारगेट'],
      none: ['No target', 'कोई टारगेट नहीं'],
      progress: ['Progress to the target', 'टारगेट की प्रगति'],
      toGo: ['{{left}} to go of {{target}}', '{{target}} के टारगेट में {{left}} बाकी'],
      met: ['Target of {{target}} met', '{{target}} का टारगेट पूरा हुआ'],
      delivered: ['{{amount}} delivered', '{{amount}} डिलीवर हुआ'],
      previousMonth: ['Previous month', 'पिछला महीना'],
      nextMonth: ['Next month', 'अगला महीना'],
      forMonth: ['Target for {{month}}', '{{month}} का टारगेट'],
      hint: ['The value of delivered orders, before GST.', 'डिलीवर हुए ऑर्डर की रकम, GST अलग।'],
      remove: ['Remove target', 'टारगेट हटाएँ'],
    },
    rates: {
      title: ['Commission rates', 'कमीशन की दरें'],
      company: ['Company rate', 'कंपनी की दर'],
      companyHint: [
        'For every salesman without a rate of his own',
        'हर उस सेल्समैन के लिए जिसकी अपनी दर नहीं है',
      ],
      own: ['Own rate', 'अपनी दर'],
      notSet: ['Not set', 'तय नहीं'],
      salesmen: ['Salesmen', 'सेल्समैन'],
      rate: ['Rate', 'दर'],
      hint: [
        'A share of the order total before GST. It applies to deliveries from now on.',
        'ऑर्डर की रकम पर, GST अलग। यह अब से होने वाली डिलीवरी पर लगेगी।',
      ],
      withdraw: ['Use the company rate', 'कंपनी की दर लागू करें'],
    },
  },
  errors: {
    commission_already_paid: 'यह कमीशन पहले ही चुकाया दर्ज है।',
    commission_changed: 'बाकी कमीशन बदल गया है। पहले नई कुल रकम देख लें।',
  },
} satisfies Area<typeof commissionErrors>;
