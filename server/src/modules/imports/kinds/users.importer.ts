import {Injectable} from '@nestjs/common';
import {newId} from '../../../database/ids.ts';
import type {Actor} from '../../../platform/actor.ts';
import {lockAccounts, placementFault} from '../../users/account-rules.ts';
import {findTrading} from '../../users/users.queries.ts';
import {type UserDetails, UsersService} from '../../users/users.service.ts';
import {differences, type Importer, type Plan, Statement, Tally} from '../importer.ts';
import {findAccounts, type StoredAccount} from '../imports.queries.ts';
import {inTurns} from '../in-turns.ts';
import type {Table, ValuesOf} from '../reading/table.ts';
import {userColumns} from './columns.ts';
import {regionFinder} from './look-ups.ts';

type Columns = typeof userColumns;
type Values = ValuesOf<Columns>;

interface Person {
  id: string;
  stored?: StoredAccount;
  said: Statement<Values>;
}

const columnAtFault = (code: string) => {
  if (code === 'role_in_use') return 'role';
  return code === 'region_inactive' ? 'region' : 'salesmanPhone';
};

/** The people of a file by phone number, with what their rows are checked against. */
async function gatherPeople({tx}: Actor, table: Table<Values>) {
  await lockAccounts(tx);
  const {regions, regionOf} = await regionFinder(tx, table);
  const accounts = await findAccounts(
    tx,
    table.rows.flatMap(({values}) => [values.phone, values.salesmanPhone, values.email]),
  );
  const byPhone = new Map(accounts.map(account => [account.phone, account]));

  const people = new Map<string, Person>();
  const changingRole: string[] = [];
  await inTurns(table.rows, row => {
    const {phone, role} = row.values;
    const region = regionOf(row)?.name;
    if (!phone) return;
    const stored = byPhone.get(phone);
    const person = people.get(phone) ?? {
      id: stored?.id ?? newId(),
      stored,
      said: new Statement<Values>(table, row),
    };
    people.set(phone, person);
    person.said.add(row, {...row.values, region});
    if (stored && role && role !== stored.role) changingRole.push(stored.id);
  });

  return {
    people,
    regions,
    trading: await findTrading(tx, changingRole),
    emailOwners: new Map(accounts.map(({email, id}) => [email, id])),
    /** An account as it will be once the file is stored. */
    accountOf(phone: string) {
      const [stored, listed] = [byPhone.get(phone), people.get(phone)];
      const id = stored?.id ?? listed?.id;
      const role = listed?.said.values.role ?? stored?.role;
      return id && role ? {id, role, status: stored?.status ?? 'active'} : undefined;
    },
  };
}

@Injectable()
export class UsersImporter implements Importer<Columns> {
  readonly columns = userColumns;

  constructor(private readonly users: UsersService) {}

  async plan(actor: Actor, table: Table<Values>): Promise<Plan> {
    const tally = new Tally();
    const known = await gatherPeople(actor, table);
    const users: UserDetails[] = [];

    await inTurns(known.people, ([phone, {id, stored, said}]) => {
      const {firstLine: line, values: given} = said;
      const {role, name, ...rest} = {...stored, ...given};
      if (role === 'admin' || stored?.role === 'admin')
        return table.fault(line, 'phone', 'admin_not_imported');

      const oldRegion = known.regions.find(region => region.id === stored?.regionId);
      const region = known.regions.find(each => each.name === given.region) ?? oldRegion;
      const salesman = given.salesmanPhone ? known.accountOf(given.salesmanPhone) : undefined;
      if (given.salesmanPhone && !salesman) table.fault(line, 'salesmanPhone', 'salesman_unknown');
      if (given.email) {
        if ((known.emailOwners.get(given.email) ?? id) === id)
          known.emailOwners.set(given.email, id);
        else table.fault(line, 'email', 'email_in_use');
      }
      if (!role) table.lacks(line, 'role');
      if (!name) table.lacks(line, 'name');
      if (!region) table.lacks(line, 'region');
      if (!role || !name || !region) return;

      const fault = placementFault({
        role,
        newRegion: region === oldRegion ? undefined : region,
        newSalesman: salesman?.id === stored?.assignedSalesmanId ? undefined : salesman,
        leavesTrade: known.trading.has(id),
      });
      if (fault) table.fault(line, columnAtFault(fault), fault);

      const before = stored && {...stored, region: oldRegion?.name};
      tally.count(line, {subject: rest.shopName ?? name, isNew: !stored, given, stored: before});
      if (differences(given, before).length === 0) return;
      const {email = null, shopName = null, address = null, taxId = null} = rest;
      const salesmanId = salesman?.id ?? stored?.assignedSalesmanId ?? null;
      users.push({
        ...{id, role, name, phone, email, shopName, address, taxId},
        regionId: region.id,
        assignedSalesmanId: role === 'retailer' ? salesmanId : null,
      });
    });
    return {tally, store: () => this.users.saveMany(actor, users)};
  }
}
