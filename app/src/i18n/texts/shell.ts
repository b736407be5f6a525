import type {Area} from '../area';

export const shell = {
  texts: {
    online: ['Online', 'ऑनलाइन'],
    offline: ['Offline', 'ऑफ़लाइन'],
    queued: ['{{count}} queued', '{{count}} कतार में'],
    toFix: ['{{count}} to check', '{{count}} जाँचें'],
    profile: ['Profile', 'प्रोफ़ाइल'],
    language: ['Language', 'भाषा'],
    theme: ['Theme', 'थीम'],
    themes: {system: ['Automatic', 'अपने आप'], light: ['Light', 'लाइट'], dark: ['Dark', 'डार्क']},
    tabs: {
      Catalogue: ['Catalogue', 'कैटलॉग'],
      Cart: ['Cart', 'कार्ट'],
      Orders: ['Orders', 'ऑर्डर'],
      Ledger: ['Ledger', 'खाता'],
      Rewards: ['Rewards', 'इनाम'],
      News: ['News', 'खबरें'],
      Scan: ['Scan', 'स्कैन'],
      History: ['History', 'हिस्ट्री'],
      Points: ['Points', 'पॉइंट'],
      Retailers: ['Retailers', 'रिटेलर'],
      BookOrder: ['Book order', 'ऑर्डर लें'],
      Collections: ['Collections', 'वसूली'],
      Performance: ['Performance', 'परफ़ॉर्मेंस'],
      Dashboard: ['Dashboard', 'डैशबोर्ड'],
      Approvals: ['Approvals', 'मंज़ूरी'],
      Manage: ['Manage', 'मैनेज'],
      Broadcast: ['Broadcast', 'संदेश'],
    },
    crash: {
      title: ['This screen stopped working', 'यह स्क्रीन रुक गई'],
      message: [
        'Anything in your outbox is safe. If it happens again, tell the company.',
        'आउटबॉक्स में रखा सब सुरक्षित है। ऐसा फिर हो तो कंपनी को बताएँ।',
      ],
    },
  },
} satisfies Area;
