import type {DemoCompany} from './company.ts';

export async function planScans(_company: DemoCompany): Promise<void> {}
