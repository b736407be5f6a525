import type {authErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const auth = {
  texts: {},
  errors: {
    no_account: 'खाते कंपनी बनाती है। खाता चाहिए तो अपने सेल्समैन से कहें।',
    code_wrong: 'यह कोड गलत है या पुराना हो चुका है।',
    resend_too_soon: 'नया कोड माँगने से पहले {{retryAfter}} सेकंड रुकें।',
    too_many_attempts: 'बहुत बार कोशिश हो चुकी है। {{minutes}} मिनट बाद फिर करें।',
    code_not_sent: 'कोड नहीं भेजा जा सका। थोड़ी देर में फिर कोशिश करें।',
    no_way_to_send: 'कोड सिर्फ़ ई-मेल से जाता है, और इस खाते में ई-मेल नहीं है। कंपनी से जुड़वाएँ।',
  },
} satisfies Area<typeof authErrors>;
