import type {DemoCompany} from './company.ts';

export async function planLedger(_company: DemoCompany): Promise<void> {}
