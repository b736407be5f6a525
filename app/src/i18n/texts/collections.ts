import type {Area} from '../area';

export const collections = {
  texts: {
    title: ['Collections', 'वसूली'],
    dues: ['Dues', 'बकाया'],
    search: ['Shop, owner or phone', 'दुकान, मालिक या फ़ोन'],
    toCollect: ['To collect in all', 'कुल वसूली बाकी'],
    dueToday: ['Due today', 'आज बात करनी है'],
    byOverdue: ['By overdue amount', 'ओवरड्यू रकम के हिसाब से'],
    owedInAll: ['Owes {{amount}}', 'कुल बकाया {{amount}}'],
    allRegions: ['All regions', 'सभी क्षेत्र'],
    lateness: ['How late', 'कितना लेट'],
    lateBy: ['Over {{days}} days', '{{days}} दिन से ऊपर'],
    empty: ['Nothing to collect', 'कोई वसूली बाकी नहीं'],
    emptyHint: [
      'Retailers are listed here while they have unpaid bills.',
      'जिन रिटेलरों के बिल बाकी होंगे, वे यहाँ दिखेंगे।',
    ],
    callNamed: ['Call {{shopName}}', '{{shopName}} को कॉल करें'],
    remind: ['Remind', 'याद दिलाएँ'],
    remindNamed: ['Remind {{shopName}}', '{{shopName}} को याद दिलाएँ'],
    reminder: {
      opening: [
        'Namaste, {{shopName}}. These bills are open on your Brakeline account:',
        'नमस्ते, {{shopName}}। आपके Brakeline खाते में ये बिल बाकी हैं:',
      ],
      lastSeen: [
        'Namaste, {{shopName}}. When I last checked, this was open on your Brakeline account.',
        'नमस्ते, {{shopName}}। पिछली बार देखने पर आपके Brakeline खाते में इतना बाकी था।',
      ],
      line: ['• {{name}}: {{amount}}, due {{due}}', '• {{name}}: {{amount}}, ड्यू {{due}}'],
      total: ['Total: {{amount}}', 'कुल: {{amount}}'],
      closing: [
        'Please arrange the payment. If you have already paid, do let me know. Thank you.',
        'कृपया पेमेंट कर दें। अगर कर चुके हैं तो मुझे बता दें। धन्यवाद।',
      ],
    },
    notes: ['Notes', 'नोट'],
    note: ['Note', 'नोट'],
    noteExample: ['What was agreed?', 'क्या बात हुई?'],
    addNote: ['Add note', 'नोट लिखें'],
    addNoteNamed: ['Add note for {{shopName}}', '{{shopName}} के लिए नोट लिखें'],
    nextContact: ['Next contact', 'अगली बात कब'],
    nextContactOn: ['Next contact {{day}}', 'अगली बात {{day}} को'],
    noNotes: ['No earlier notes', 'कोई पुराना नोट नहीं'],
    noNotesHint: [
      'A note keeps what was agreed, and brings the shop up on the day to call again.',
      'नोट में तय हुई बात दर्ज रहती है, और अगली बात के दिन दुकान सबसे ऊपर दिखती है।',
    ],
  },
} satisfies Area;
