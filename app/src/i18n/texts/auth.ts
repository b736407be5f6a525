import type {authErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const auth = {
  texts: {
    tagline: ['Orders, dues and rewards for trade partners', 'ट्रेड पार्टनर के ऑर्डर, बकाया और इनाम'],
    identifier: ['Phone or e-mail', 'फ़ोन या ई-मेल'],
    sendCode: ['Send code', 'कोड भेजें'],
    signIn: ['Sign in', 'साइन इन करें'],
    accountsAreIssued: [
      'Accounts are issued by the company.\nAsk your salesman if you need one.',
      'अकाउंट कंपनी बनाती है।\nअकाउंट चाहिए तो अपने सेल्समैन से कहें।',
    ],
    code: {
      title: ['Enter your code', 'अपना कोड डालें'],
      label: ['Six-digit code', 'छह अंकों का कोड'],
      sentTo: ['We sent it to {{to}}.', 'हमने इसे {{to}} पर भेजा है।'],
      sentToMail: [
        'We sent it to the e-mail address on your account.',
        'हमने इसे आपके अकाउंट के ई-मेल पर भेजा है।',
      ],
      resendIn: [
        'You can ask for a new code in {{seconds}} s',
        'नया कोड {{seconds}} सेकंड बाद माँग सकते हैं',
      ],
      resend: ['Send a new code', 'नया कोड भेजें'],
      resent: ['A new code is on its way.', 'नया कोड भेज दिया है।'],
      change: ['Use another phone or e-mail', 'दूसरा फ़ोन या ई-मेल डालें'],
    },
    pending: {
      title: ['Pending approval', 'मंज़ूरी बाकी है'],
      message: [
        'The company is checking your account. You can start as soon as it is approved.',
        'कंपनी आपका अकाउंट जाँच रही है। मंज़ूरी मिलते ही आप शुरू कर सकेंगे।',
      ],
    },
    suspended: {
      title: ['Suspended', 'अकाउंट सस्पेंड है'],
      message: [
        'This account cannot be used for now. Ask your salesman or the company about it.',
        'यह अकाउंट अभी नहीं चल सकता। अपने सेल्समैन या कंपनी से बात करें।',
      ],
    },
    checkAgain: ['Check again', 'फिर जाँचें'],
    noChange: ['No change as of {{time}}', '{{time}} तक कोई बदलाव नहीं'],
    signOut: {
      label: ['Sign out', 'साइन आउट'],
      question: ['Sign out?', 'साइन आउट करें?'],
      message: [
        'You will need a new code to sign in again.',
        'दोबारा साइन इन करने के लिए नया कोड लगेगा।',
      ],
      unsent_one: [
        '{{count}} item in your outbox has not been sent. It stays on this device, and can go only after you sign in here again.',
        'आउटबॉक्स की {{count}} एंट्री अभी भेजी नहीं गई है। वह इसी डिवाइस में रहेगी, और यहाँ दोबारा साइन इन करने पर ही जा सकेगी।',
      ],
      unsent_other: [
        '{{count}} items in your outbox have not been sent. They stay on this device, and can go only after you sign in here again.',
        'आउटबॉक्स की {{count}} एंट्री अभी भेजी नहीं गई हैं। वे इसी डिवाइस में रहेंगी, और यहाँ दोबारा साइन इन करने पर ही जा सकेंगी।',
      ],
    },
  },
  errors: {
    no_account: 'अकाउंट कंपनी बनाती है। अकाउंट चाहिए तो अपने सेल्समैन से कहें।',
    code_wrong: 'यह कोड गलत है या पुराना हो चुका है।',
    resend_too_soon: 'नया कोड माँगने से पहले {{retryAfter}} सेकंड रुकें।',
    too_many_attempts: 'बहुत बार कोशिश हो चुकी है। {{minutes}} मिनट बाद फिर करें।',
    code_not_sent: 'कोड नहीं भेजा जा सका। थोड़ी देर में फिर कोशिश करें।',
    no_way_to_send: 'कोड सिर्फ़ ई-मेल से जाता है, और इस अकाउंट में ई-मेल नहीं है। कंपनी से जुड़वाएँ।',
  },
} satisfies Area<typeof authErrors>;
