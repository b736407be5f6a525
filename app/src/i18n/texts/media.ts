import type {mediaErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const media = {
  texts: {},
  errors: {
    upload_not_yours: 'यह फ़ाइल आपने अपलोड नहीं की है। इसे फिर से जोड़ें।',
  },
} satisfies Area<typeof mediaErrors>;
