import type {Area} from '../area';

export const dashboard = {
  texts: {
    title: ['Dashboard', 'डैशबोर्ड'],
    count: ['Count', 'संख्या'],
    open: ['Open', 'चालू'],
    other: ['Other', 'अन्य'],
    trend: {
      day: ['Orders by day', 'हर दिन के ऑर्डर'],
      month: ['Orders by month', 'हर महीने के ऑर्डर'],
      year: ['Orders by year', 'हर साल के ऑर्डर'],
      total: ['{{amount}} in all, before GST', 'कुल {{amount}}, GST अलग'],
    },
    noOrders: ['No orders on these dates.', 'इन तारीखों में कोई ऑर्डर नहीं।'],
    topParts: ['Top parts', 'टॉप पार्ट'],
    topRetailers: ['Top retailers', 'टॉप रिटेलर'],
    units_one: ['{{count}} unit', '{{count}} नग'],
    units_other: ['{{count, grouped}} units', '{{count, grouped}} नग'],
    orderCount_one: ['{{count}} order', '{{count}} ऑर्डर'],
    orderCount_other: ['{{count, grouped}} orders', '{{count, grouped}} ऑर्डर'],
    needs: {
      title: ['Needs you', 'आपके लिए काम'],
      nothing: ['Nothing is waiting for you.', 'अभी आपके लिए कोई काम बाकी नहीं है।'],
      placed_one: ['{{count}} order to confirm', '{{count}} ऑर्डर कन्फ़र्म करना है'],
      placed_other: ['{{count, grouped}} orders to confirm', '{{count, grouped}} ऑर्डर कन्फ़र्म करने हैं'],
      confirmed_one: ['{{count}} order to dispatch', '{{count}} ऑर्डर डिस्पैच करना है'],
      confirmed_other: [
        '{{count, grouped}} orders to dispatch',
        '{{count, grouped}} ऑर्डर डिस्पैच करने हैं',
      ],
      oldest: ['Oldest placed on {{day}}', 'सबसे पुराना {{day}} का है'],
      approvals_one: ['{{count}} approval waiting', '{{count}} मंज़ूरी बाकी है'],
      approvals_other: ['{{count, grouped}} approvals waiting', '{{count, grouped}} मंज़ूरियाँ बाकी हैं'],
      copiedCode: ['One code, {{count, grouped}} mechanics', 'एक कोड, {{count, grouped}} मैकेनिक'],
      copiedCodeHint: ['{{partNumber}} may be copied', '{{partNumber}} की नकल हो सकती है'],
      longOverdue: ['{{amount}} over {{days}} days late', '{{days}} दिन से ज़्यादा लेट: {{amount}}'],
      retailers_one: ['{{count}} retailer', '{{count}} रिटेलर'],
      retailers_other: ['{{count, grouped}} retailers', '{{count, grouped}} रिटेलर'],
      deletions_one: ['{{count}} account to delete', '{{count}} अकाउंट मिटाना है'],
      deletions_other: [
        '{{count, grouped}} accounts to delete',
        '{{count, grouped}} अकाउंट मिटाने हैं',
      ],
      deletionsHint: ['At the user’s own request', 'यूज़र के अपने अनुरोध पर'],
    },
  },
} satisfies Area;
