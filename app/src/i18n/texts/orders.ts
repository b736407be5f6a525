import type {orderErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const orders = {
  texts: {},
  errors: {
    no_salesman: 'इस दुकान का कोई सेल्समैन तय नहीं है। कंपनी से तय करवाएँ।',
    retailer_inactive: 'इस रिटेलर का खाता चालू नहीं है।',
    price_changed: 'कुछ रेट या पार्ट बदल गए हैं। ऑर्डर जाँचकर फिर से पक्का करें।',
    order_move_refused: 'यह ऑर्डर आगे बढ़ चुका है, इसलिए अब यह नहीं हो सकता।',
    cut_invalid: 'मात्रा सिर्फ़ कन्फ़र्म करते समय घटाई जा सकती है, और एक पार्ट रहना ज़रूरी है।',
  },
} satisfies Area<typeof orderErrors>;
