import type {Area} from '../area';

export const profile = {
  texts: {
    edit: ['Edit profile', 'प्रोफ़ाइल बदलें'],
    locked: ['Ask the company to change these details.', 'यह जानकारी बदलवाने के लिए कंपनी से कहें।'],
    notifications: ['Push notifications', 'पुश नोटिफ़िकेशन'],
    noPush: [
      'Push is not set up on this device. Every update still appears under News.',
      'इस डिवाइस पर पुश चालू नहीं है। हर अपडेट फिर भी खबरों में दिखेगा।',
    ],
    topics: {
      orders: ['Orders and dispatches', 'ऑर्डर और डिस्पैच'],
      payments: ['Payments', 'पेमेंट'],
      claims: ['Claims and rewards', 'क्लेम और इनाम'],
      accounts: ['Account approvals', 'अकाउंट की मंज़ूरी'],
      announcements: ['Announcements', 'घोषणाएँ'],
    },
    deletion: {
      request: ['Request account deletion', 'अकाउंट मिटाने का अनुरोध करें'],
      question: ['Delete your account?', 'अपना अकाउंट मिटवाना है?'],
      erases: [
        'The company will erase your name, phone, e-mail, address and photos, and you will no longer be able to sign in. This cannot be undone.',
        'कंपनी आपका नाम, फ़ोन, ई-मेल, पता और फ़ोटो मिटा देगी, और आप साइन इन नहीं कर पाएँगे। इसे वापस नहीं लिया जा सकता।',
      ],
      owed: [
        'You owe {{amount}}, which remains payable.',
        'आपका {{amount}} बकाया है, जो फिर भी चुकाना होगा।',
      ],
      send: ['Send request', 'अनुरोध भेजें'],
      requested: ['Deletion requested on {{day}}', '{{day}} को अकाउंट मिटाने का अनुरोध किया'],
      requestedHint: [
        'You will be signed out once the company has completed it.',
        'कंपनी के इसे पूरा करते ही आप साइन आउट हो जाएँगे।',
      ],
    },
  },
} satisfies Area;
