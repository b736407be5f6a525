import {scanRoutes} from '@brakeline/contract';
import {paged, query} from './api';

export const scansApi = {list: paged(scanRoutes.list), today: query(scanRoutes.today)};
