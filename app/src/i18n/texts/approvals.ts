import type {Area} from '../area';

export const approvals = {
  texts: {
    title: ['Approvals', 'मंज़ूरी'],
    kinds: {
      accounts: ['Accounts', 'अकाउंट'],
      claims: ['Claims', 'क्लेम'],
      payments: ['Payments', 'पेमेंट'],
      campaigns: ['Campaigns', 'कैंपेन'],
    },
  },
} satisfies Area;
