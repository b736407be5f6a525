import type {DemoCompany} from './company.ts';

export async function planCommission(_company: DemoCompany): Promise<void> {}
