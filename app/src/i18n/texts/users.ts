import type {userErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const users = {
  texts: {},
  errors: {
    phone_in_use: 'यह फ़ोन नंबर किसी और खाते में दर्ज है।',
    email_in_use: 'यह ई-मेल किसी और खाते में दर्ज है।',
    region_required: 'क्षेत्र चुनें। सिर्फ़ एडमिन के लिए यह ज़रूरी नहीं है।',
    salesman_invalid: 'सेल्समैन सिर्फ़ रिटेलर का होता है, और उसका खाता चालू होना चाहिए।',
    own_standing: 'आप अपना रोल, स्टेटस, क्षेत्र या सेल्समैन खुद नहीं बदल सकते।',
    last_admin: 'कंपनी में कम से कम एक चालू एडमिन होना ज़रूरी है।',
    admin_only_change: 'यह बदलाव सिर्फ़ एडमिन कर सकता है।',
    account_erased: 'यह खाता मिटाया जा चुका है, इसलिए बदला नहीं जा सकता।',
    role_in_use: 'इस खाते के मौजूदा रोल में रिटेलर या लेन-देन हैं। इसकी जगह नया खाता बनाएँ।',
  },
} satisfies Area<typeof userErrors>;
