import type {catalogueErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const catalogue = {
  texts: {
    title: ['Catalogue', 'कैटलॉग'],
    search: ['Part number, name or vehicle', 'पार्ट नंबर, नाम या गाड़ी'],
    category: ['Category', 'कैटेगरी'],
    mrp: ['MRP {{amount}}', 'MRP {{amount}}'],
    addNamed: ['Add {{name}}', '{{name}} जोड़ें'],
    pricesAsOf: ['Prices as of {{time}}, before GST', '{{time}} के रेट, GST अलग'],
    empty: ['No parts on sale yet', 'अभी कोई पार्ट बिक्री में नहीं है'],
    emptyHint: [
      'Parts appear here once the company has priced them for this region.',
      'कंपनी इस क्षेत्र के रेट डालेगी तो पार्ट यहाँ दिखेंगे।',
    ],
    cart: {
      title: ['Cart', 'कार्ट'],
      view: ['View cart', 'कार्ट देखें'],
      units_one: ['{{count, grouped}} unit · before GST', '{{count, grouped}} नग · GST अलग'],
      units_other: ['{{count, grouped}} units · before GST', '{{count, grouped}} नग · GST अलग'],
      each: ['{{price}} each', '{{price}} प्रति नग'],
      was: ['Was {{price}} each', 'पहले {{price}} प्रति नग'],
      withdrawn: ['No longer sold', 'अब नहीं बिकता'],
      changed: [
        'Prices or parts have changed. Check the new total before you confirm.',
        'रेट या पार्ट बदल गए हैं। कन्फ़र्म करने से पहले नई कुल रकम देख लें।',
      ],
      tooLong: [
        'One order can hold {{limit}} different parts. Remove some, and order them next.',
        'एक ऑर्डर में {{limit}} तरह के पार्ट आ सकते हैं। कुछ हटाकर अगले ऑर्डर में लें।',
      ],
      salesman: ['Your salesman', 'आपके सेल्समैन'],
      orderFor: ['Order for', 'ऑर्डर इनके लिए'],
      subtotal: ['Subtotal, before GST', 'कुल रकम, GST अलग'],
      place: ['Place order', 'ऑर्डर दें'],
      confirm: ['Confirm order', 'ऑर्डर कन्फ़र्म करें'],
      placed: ['Order {{number}} placed', 'ऑर्डर {{number}} दे दिया गया'],
      queued: [
        'Order queued. It goes out when there is signal.',
        'ऑर्डर कतार में है। नेटवर्क आते ही चला जाएगा।',
      ],
      parts: ['Parts', 'पार्ट'],
      clear: ['Empty cart', 'कार्ट खाली करें'],
      clearQuestion: ['Empty the cart?', 'कार्ट खाली कर दें?'],
      clearWarning: ['Every part in it will be removed.', 'इसके सारे पार्ट हट जाएँगे।'],
      empty: ['The cart is empty', 'कार्ट खाली है'],
      emptyHint: ['Add parts from the catalogue.', 'कैटलॉग से पार्ट जोड़ें।'],
      browse: ['Open the catalogue', 'कैटलॉग खोलें'],
    },
    book: {
      title: ['Book order', 'ऑर्डर लें'],
      search: ['Shop, owner or phone', 'दुकान, मालिक या फ़ोन'],
      choose: ['Choose a retailer', 'रिटेलर चुनें'],
      ordersHint: ['Of all your retailers', 'आपके सभी रिटेलर के'],
      inCart: ['In cart', 'कार्ट में'],
      empty: ['No active retailers', 'कोई एक्टिव रिटेलर नहीं'],
      emptyHint: [
        'Onboard one under Retailers. Once approved, they appear here.',
        'रिटेलर टैब में नया रिटेलर जोड़ें। मंज़ूरी के बाद वह यहाँ दिखेगा।',
      ],
      gone: ['This retailer is no longer yours', 'यह रिटेलर अब आपके पास नहीं है'],
    },
  },
  errors: {
    region_name_in_use: 'इस नाम का क्षेत्र पहले से है।',
    region_inactive: 'यह क्षेत्र इनएक्टिव कर दिया गया है।',
    part_number_in_use: 'यह पार्ट नंबर किसी और पार्ट का है।',
    retailer_required: 'रिटेलर चुनें।',
  },
} satisfies Area<typeof catalogueErrors>;
