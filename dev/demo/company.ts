import type {Product} from '@brakeline/contract';
import type {People} from './people.ts';
import type {Stage} from './stage.ts';

export const DAYS_OF_TRADE = 183;

export interface DemoCompany extends People {
  stage: Stage;
  products: Product[];
}
