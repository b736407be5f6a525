import type {Area} from '../area';

export const retailers = {
  texts: {
    title: ['Retailers', 'रिटेलर'],
    search: ['Shop, owner, phone or town', 'दुकान, मालिक, फ़ोन या शहर'],
    groups: {
      all: ['All', 'सभी'],
      overdue: ['Overdue', 'ओवरड्यू'],
      pending: ['Pending', 'मंज़ूरी बाकी'],
      rejected: ['Rejected', 'नामंज़ूर'],
    },
    empty: ['No retailers yet', 'अभी कोई रिटेलर नहीं है'],
    emptyHint: [
      'Onboard a shop, or ask an admin to assign you some.',
      'नई दुकान जोड़ें, या एडमिन से दुकानें सौंपने को कहें।',
    ],
    noneLeft: ['None left here', 'यहाँ अब कोई नहीं है'],
    showAll: ['Show all retailers', 'सभी रिटेलर देखें'],
    noDues: ['No dues', 'बकाया नहीं'],
    call: ['Call', 'कॉल करें'],
    notes: ['Collection notes', 'वसूली के नोट'],
    contact: ['Contact details', 'संपर्क की जानकारी'],
    adminOnly: [
      'Only an admin can change the phone, e-mail, region or GSTIN.',
      'फ़ोन, ई-मेल, क्षेत्र या GSTIN सिर्फ़ एडमिन बदल सकता है।',
    ],
    standingHints: {
      pending: [
        'You can book orders as soon as an admin approves this shop.',
        'एडमिन की मंज़ूरी मिलते ही आप इस दुकान के ऑर्डर ले सकेंगे।',
      ],
      suspended: [
        'This shop cannot order while it is suspended. You can still collect its dues.',
        'सस्पेंड रहते यह दुकान ऑर्डर नहीं कर सकती। बकाया आप अब भी ले सकते हैं।',
      ],
      erased: [
        'This account was deleted at the owner’s request. Its balance is still to be settled.',
        'मालिक के कहने पर यह अकाउंट मिटा दिया गया है। इसका हिसाब अभी बाकी है।',
      ],
    },
    onboard: ['Onboard retailer', 'नया रिटेलर जोड़ें'],
    correct: ['Correct and resubmit', 'सुधारकर फिर भेजें'],
    submit: ['Send for approval', 'मंज़ूरी के लिए भेजें'],
    submitted: [
      'Sent for approval. You will be told when it is decided.',
      'मंज़ूरी के लिए भेज दिया। फ़ैसला होते ही आपको पता चलेगा।',
    ],
    contacts: {
      pick: ['Pick from contacts', 'कॉन्टैक्ट से चुनें'],
      which: ['Which number?', 'कौन सा नंबर?'],
      denied: [
        'Brakeline is not allowed to open your contacts. Type the number instead.',
        'Brakeline को कॉन्टैक्ट खोलने की अनुमति नहीं है। नंबर खुद लिखें।',
      ],
      noNumber: [
        'That contact has no phone number. Pick another, or type it.',
        'इस कॉन्टैक्ट में नंबर नहीं है। दूसरा चुनें या खुद लिखें।',
      ],
      unavailable: [
        'Your contacts could not be opened. Type the number instead.',
        'कॉन्टैक्ट नहीं खुल पाए। नंबर खुद लिखें।',
      ],
    },
  },
} satisfies Area;
