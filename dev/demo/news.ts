import type {DemoCompany} from './company.ts';

export async function planNews(_company: DemoCompany): Promise<void> {}
