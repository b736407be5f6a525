import type {Area} from '../area';

export const manage = {
  texts: {
    title: ['Manage', 'मैनेज'],
    sections: {
      trade: ['Trade', 'कारोबार'],
      people: ['People', 'लोग'],
      loyalty: ['Labels and rewards', 'लेबल और इनाम'],
      office: ['Office', 'ऑफ़िस'],
    },
    regions: {
      title: ['Regions', 'क्षेत्र'],
      search: ['Region name', 'क्षेत्र का नाम'],
      add: ['Add region', 'क्षेत्र जोड़ें'],
      edit: ['Edit region', 'क्षेत्र बदलें'],
      empty: ['No regions yet', 'अभी कोई क्षेत्र नहीं'],
      emptyHint: [
        'Prices and people belong to a region, so start with one.',
        'रेट और लोग क्षेत्र से जुड़े होते हैं, इसलिए पहले क्षेत्र बनाएँ।',
      ],
    },
    products: {
      title: ['Parts and prices', 'पार्ट और रेट'],
      short: ['Parts', 'पार्ट'],
      one: ['Part', 'पार्ट'],
      add: ['Add part', 'पार्ट जोड़ें'],
      edit: ['Edit part', 'पार्ट बदलें'],
      partNumber: ['Part number', 'पार्ट नंबर'],
      vehicleFit: ['Vehicle fit', 'किन गाड़ियों में लगता है'],
      empty: ['No parts yet', 'अभी कोई पार्ट नहीं'],
      emptyHint: ['Add a part, then price it for each region.', 'पार्ट जोड़ें, फिर हर क्षेत्र का रेट डालें।'],
    },
    prices: {
      title: ['Prices', 'रेट'],
      in: ['Price in {{region}}', '{{region}} में रेट'],
      unitPrice: ['Unit price', 'एक नग का रेट'],
      beforeTax: ['Before GST', 'GST अलग'],
      mrp: ['MRP', 'MRP'],
      none: ['No price, so not on sale here', 'रेट नहीं है, इसलिए यहाँ नहीं बिकता'],
      set: ['Set price', 'रेट डालें'],
      withdraw: ['Withdraw', 'रेट हटाएँ'],
      withdrawQuestion: ['Withdraw the price in {{region}}?', '{{region}} का रेट हटा दें?'],
      withdrawWarning: [
        'Retailers there will no longer see this part.',
        'वहाँ के रिटेलर को यह पार्ट नहीं दिखेगा।',
      ],
    },
  },
} satisfies Area;
