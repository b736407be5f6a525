import type {scanErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const scans = {
  texts: {
    title: ['Scan', 'स्कैन'],
    next: ['Scan next', 'अगला स्कैन करें'],
    report: ['Report this pack', 'इस पैक की शिकायत करें'],
    sendTomorrow: ['Send tomorrow', 'कल भेजें'],
    today: ['{{used}} of {{limit}} today', 'आज {{limit}} में से {{used}}'],
    used: ['Scans used', 'स्कैन हो चुके'],
    points_one: ['+{{count, grouped}} point', '+{{count, grouped}} पॉइंट'],
    points_other: ['+{{count, grouped}} points', '+{{count, grouped}} पॉइंट'],
    points_zero: ['0 points', '0 पॉइंट'],
    fits: ['Fits {{vehicles}}', '{{vehicles}} के लिए'],
    camera: {
      aim: ['Point at the code on the pack', 'कैमरा पैक के कोड पर रखें'],
      torchOn: ['Turn the torch on', 'टॉर्च जलाएँ'],
      torchOff: ['Turn the torch off', 'टॉर्च बंद करें'],
      needed: ['Allow the camera to scan', 'स्कैन के लिए कैमरे की अनुमति दें'],
      why: [
        'Brakeline needs the camera to read the code on a pack. You can also type the code.',
        'पैक का कोड पढ़ने के लिए Brakeline को कैमरा चाहिए। आप कोड लिख भी सकते हैं।',
      ],
      allow: ['Allow camera', 'अनुमति दें'],
      missing: ['No camera found', 'कैमरा नहीं मिला'],
      stopped: ['The camera has stopped', 'कैमरा बंद हो गया'],
      typeInstead: [
        'You can type the code that is printed on the label.',
        'आप लेबल पर छपा कोड लिख सकते हैं।',
      ],
    },
    typed: {
      title: ['Type code', 'कोड लिखें'],
      label: ['Code on the pack', 'पैक पर छपा कोड'],
      hint: ['16 letters and digits, beside the QR code.', 'QR कोड के पास छपे 16 अक्षर और अंक।'],
      submit: ['Check pack', 'पैक जाँचें'],
    },
    states: {
      genuine: ['Genuine', 'असली'],
      duplicate: ['Already scanned', 'पहले स्कैन हो चुका'],
      unrecognised: ['Not recognised', 'पहचान नहीं हुई'],
      recalled: ['Recalled', 'वापस मँगाया'],
      invalid: ['Not recognised or recalled', 'पहचान नहीं हुई या वापस मँगाया'],
      checking: ['Checking…', 'जाँच हो रही है…'],
      queued: ['Queued', 'कतार में'],
      limit: ['Daily limit reached', 'आज की सीमा पूरी'],
      tomorrow: ['Kept for tomorrow', 'कल भेजा जाएगा'],
      failed: ['Not checked', 'जाँच नहीं हुई'],
    },
    headlines: {
      recalled: ['Recalled: do not fit', 'वापस मँगाया: न लगाएँ'],
      queued: ['Queued offline', 'ऑफ़लाइन कतार में'],
    },
    advice: {
      yours: ['You scanned this pack on {{when}}.', 'आपने यह पैक {{when}} को स्कैन किया था।'],
      others: [
        'Someone else scanned this code on {{when}}. If the pack is new, it may be a copy.',
        'किसी और ने यह कोड {{when}} को स्कैन किया था। पैक नया है तो नकली हो सकता है।',
      ],
      unrecognised: [
        'This is not a code of a pack on sale. The pack may be a copy.',
        'यह हमारे बिक रहे किसी पैक का कोड नहीं है। पैक नकली हो सकता है।',
      ],
      recalled: [
        'This batch may be unsafe. Return the pack to the shop. If it is fitted, call the customer back.',
        'यह बैच असुरक्षित हो सकता है। पैक दुकान को लौटाएँ। लग चुका हो तो ग्राहक को वापस बुलाएँ।',
      ],
      queued: [
        'Not checked yet. It is saved, and will be sent when you have signal.',
        'अभी जाँच नहीं हुई। स्कैन सेव है और नेटवर्क आने पर भेजा जाएगा।',
      ],
      limit: [
        'You have used today’s {{limit}} scans, so this pack is not checked yet.',
        'आज के {{limit}} स्कैन पूरे हो चुके हैं, इसलिए इस पैक की जाँच अभी नहीं हुई।',
      ],
      tomorrow: [
        'Not checked yet. It will be sent when you open the app tomorrow.',
        'अभी जाँच नहीं हुई। कल ऐप खोलने पर यह भेजा जाएगा।',
      ],
    },
    checked: {
      title_one: ['{{count}} queued scan checked', '{{count}} स्कैन की जाँच हो गई'],
      title_other: ['{{count}} queued scans checked', '{{count}} स्कैन की जाँच हो गई'],
      see: ['See', 'देखें'],
    },
    history: {
      title: ['History', 'हिस्ट्री'],
      search: ['Part, vehicle or code', 'पार्ट, गाड़ी या कोड'],
      empty: ['No scans yet', 'अभी कोई स्कैन नहीं'],
      emptyHint: [
        'Scan the code on a pack to check it and earn points.',
        'पैक का कोड स्कैन करके उसे जाँचें और पॉइंट पाएँ।',
      ],
      start: ['Scan a pack', 'पैक स्कैन करें'],
    },
    recall: {
      title: ['Recalled packs', 'वापस मँगाए पैक'],
    },
    list: {
      title: ['Scans', 'स्कैन'],
      search: ['Whole code on a pack', 'पैक का पूरा कोड'],
      openMechanic: ['Open the mechanic’s account', 'मैकेनिक का अकाउंट खोलें'],
      reported: ['With a complaint', 'शिकायत वाले'],
      empty: ['No scans here', 'यहाँ कोई स्कैन नहीं'],
      emptyHint: [
        'Every pack that a mechanic scans appears here, if it fits the filters.',
        'मैकेनिक का स्कैन किया हर पैक फ़िल्टर के हिसाब से यहाँ दिखता है।',
      ],
    },
    fields: {
      result: ['Result', 'नतीजा'],
      code: ['Code', 'कोड'],
      scanned: ['Scanned', 'स्कैन हुआ'],
      firstScanned: ['First scanned', 'पहला स्कैन'],
    },
  },
  errors: {
    scan_limit_reached: 'आज के {{limit}} स्कैन पूरे हो चुके हैं।',
  },
} satisfies Area<typeof scanErrors>;
