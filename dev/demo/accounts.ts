import type {DemoCompany} from './company.ts';

export async function planAccounts(_company: DemoCompany): Promise<void> {}
