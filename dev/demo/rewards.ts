import type {DemoCompany} from './company.ts';

export async function planRewards(_company: DemoCompany): Promise<void> {}
