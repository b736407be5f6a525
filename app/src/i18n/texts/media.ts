import type {mediaErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const media = {
  texts: {},
  errors: {
    file_missing: 'फ़ाइल नहीं मिली। उसे फिर से जोड़ें या उसके बिना भेजें।',
    not_an_image: 'यह फ़ाइल फ़ोटो नहीं है। JPEG, PNG या WebP फ़ोटो चुनें।',
    too_many_pixels: 'यह फ़ोटो बहुत बड़ी है। सीमा {{megapixels}} मेगापिक्सेल है।',
    upload_not_yours: 'यह फ़ाइल आपने अपलोड नहीं की है। इसे फिर से जोड़ें।',
  },
} satisfies Area<typeof mediaErrors>;
