import {roles} from '@brakeline/contract';
import {roleName} from './roles.ts';
import {summaryTriggers} from './summary-triggers.ts';

export const USER_HAS_CHANGED = 'BL001';

const actingRoles = [...roles.map(roleName), roleName('system')].join();

const appendOnly = (table: string) => `
  create or replace trigger append_only before update or delete or truncate on ${table}
    for each statement execute function refuse_change();`;

/** Functions and triggers, which Drizzle's migrations do not cover. Safe to run again. */
export const routines = `
  create or replace function signed_in_user(session_id uuid, expected text[])
    returns table (id uuid, role text, status text, region_id uuid)
    language plpgsql stable security definer rows 1 set search_path = '' as $$
  begin
    select u.id, u.role::text, u.status::text, u.region_id into id, role, status, region_id
      from public.sessions s join public.users u on u.id = s.user_id where s.id = session_id;
    if expected <> array[role, status, region_id::text] then
      raise 'The signed-in user has changed.' using errcode = '${USER_HAS_CHANGED}';
    end if;
    if found then return next; end if;
  end $$;
  revoke all on function signed_in_user from public;
  grant execute on function signed_in_user to ${roleName('nobody')};

  create or replace function if_active(user_id uuid) returns uuid
    language plpgsql stable security definer set search_path = '' as $$
  begin
    return (select id from public.users where id = user_id and status = 'active');
  end $$;
  revoke all on function if_active from public;
  grant execute on function if_active to ${actingRoles};

  create or replace function add_job(task text, payload json) returns void
    language plpgsql security definer set search_path = '' as $$
  begin
    perform graphile_worker.add_job(task, payload);
  end $$;
  revoke all on function add_job from public;
  grant execute on function add_job to ${actingRoles};

  create or replace function refuse_change() returns trigger language plpgsql as $$
  begin
    raise exception 'Rows of % are never changed. A correction is a new row.', tg_table_name;
  end $$;
  ${appendOnly('ledger_entries')}
  ${appendOnly('audit_entries')}
  ${summaryTriggers}
`;
