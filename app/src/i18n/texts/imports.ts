import type {importErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const imports = {texts: {}, errors: {}} satisfies Area<typeof importErrors>;
