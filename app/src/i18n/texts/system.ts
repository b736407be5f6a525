import type {systemErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const system = {
  texts: {},
  errors: {
    invalid_input: 'कुछ जानकारी छूट गई है या सही नहीं है।',
    unreadable_request: 'भेजी गई जानकारी पढ़ी नहीं जा सकी।',
    bad_cursor: 'यह लिस्ट बीच में अटक गई। इसे फिर से लोड करें।',
    signed_out: 'आपका साइन-इन खत्म हो गया है। फिर से साइन इन करें।',
    forbidden: 'आपके अकाउंट को इसकी अनुमति नहीं है।',
    account_inactive: 'आपका अकाउंट एक्टिव नहीं है।',
    not_found: 'यह नहीं मिला।',
    already_decided: 'इस पर फ़ैसला हो चुका है।',
    too_large: 'यह बहुत बड़ा है। सीमा {{megabytes}} MB है।',
    client_id_reused: 'यह पहले ही अलग जानकारी के साथ भेजा जा चुका है।',
    server_error: 'हमारी तरफ़ कुछ गड़बड़ हो गई। फिर कोशिश करें।',
    unavailable: 'सर्वर अभी व्यस्त या बंद है। थोड़ी देर में फिर कोशिश करें।',
  },
} satisfies Area<typeof systemErrors>;
