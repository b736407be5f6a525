import {formatRupees} from './money.ts';
import {type NotificationFacts, type NotificationKind, topicOf} from './notifications.ts';
import {fillMessage} from './problems.ts';
import type {Language} from './users.ts';

const wording: Record<NotificationKind, Record<Language, [title: string, body: string]>> = {
  order_placed: {
    en: ['New order {{label}}', '{{amount}} before GST'],
    hi: ['नया ऑर्डर {{label}}', '{{amount}}, GST अलग'],
  },
  order_dispatched: {
    en: ['Order {{label}} dispatched', 'See the tracking number.'],
    hi: ['ऑर्डर {{label}} डिस्पैच हुआ', 'ट्रैकिंग नंबर देखें।'],
  },
  payment_recorded: {
    en: ['Payment of {{amount}} recorded', 'Sent for verification.'],
    hi: ['{{amount}} का पेमेंट दर्ज हुआ', 'वेरिफ़ाई होने के लिए भेजा गया।'],
  },
  payment_verified: {
    en: ['Payment of {{amount}} verified', 'Credited to the ledger.'],
    hi: ['{{amount}} का पेमेंट वेरिफ़ाई हुआ', 'खाते में जमा हो गया।'],
  },
  payment_rejected: {
    en: ['Payment of {{amount}} rejected', 'Not credited. See the reason.'],
    hi: ['{{amount}} का पेमेंट नामंज़ूर हुआ', 'जमा नहीं हुआ। वजह देखें।'],
  },
  payment_bounced: {
    en: ['Payment of {{amount}} bounced', 'Its credit has been reversed.'],
    hi: ['{{amount}} का पेमेंट बाउंस हुआ', 'खाते में जमा रकम वापस हटा दी गई।'],
  },
  claim_approved: {
    en: ['Claim approved', 'We will tell you when it is fulfilled.'],
    hi: ['क्लेम मंज़ूर हुआ', 'पूरा होने पर हम आपको बताएँगे।'],
  },
  claim_rejected: {
    en: ['Claim rejected', 'See the reason.'],
    hi: ['क्लेम नामंज़ूर हुआ', 'वजह देखें।'],
  },
  claim_fulfilled: {
    en: ['Claim fulfilled', 'The company has settled it.'],
    hi: ['क्लेम पूरा हुआ', 'कंपनी ने इसे निपटा दिया है।'],
  },
  account_approved: {
    en: ['Retailer approved', 'You can now book their orders.'],
    hi: ['रिटेलर मंज़ूर हुआ', 'अब आप इनके ऑर्डर ले सकते हैं।'],
  },
  account_rejected: {
    en: ['Retailer rejected', 'Correct the details and submit again.'],
    hi: ['रिटेलर नामंज़ूर हुआ', 'जानकारी सुधारकर फिर से भेजें।'],
  },
  batch_recalled: {
    en: ['Recall of {{label}}', 'You scanned a pack from a recalled batch. Do not fit it.'],
    hi: ['{{label}} वापस मँगाया गया', 'आपने वापस मँगाए गए बैच का पैक स्कैन किया था। उसे न लगाएँ।'],
  },
};

/** The words of a notification, the same in a push and in the app. */
export function wordNotification(facts: NotificationFacts, language: Language) {
  const {kind, subjectName, label, amount} = facts;
  const [title, body] = wording[kind][language];
  const values = {label, amount: amount === null ? '' : formatRupees(amount)};
  // A claim need not have a label, so its sentences do without one.
  const concerning = topicOf[kind] === 'claims' ? label : subjectName;
  return {
    title: fillMessage(title, values),
    body: [concerning, fillMessage(body, values)].filter(Boolean).join(' · '),
  };
}
