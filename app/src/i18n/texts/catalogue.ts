import type {catalogueErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const catalogue = {
  texts: {},
  errors: {
    region_name_in_use: 'इस नाम का क्षेत्र पहले से है।',
    region_inactive: 'यह क्षेत्र बंद कर दिया गया है।',
    part_number_in_use: 'यह पार्ट नंबर किसी और प्रोडक्ट का है।',
    retailer_required: 'रिटेलर चुनें।',
  },
} satisfies Area<typeof catalogueErrors>;
