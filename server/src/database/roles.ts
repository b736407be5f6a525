import {roles} from '@brakeline/contract';

/** `system` takes the few steps that cross the row rules. `nobody`, the pool's default, has no grants. */
export const databaseRoles = [...roles, 'system', 'nobody'] as const;
export type DatabaseRole = (typeof databaseRoles)[number];

export const ROLE_PREFIX = 'brakeline_';
export const roleName = (role: DatabaseRole) => ROLE_PREFIX + role;

/** The setting that holds the signed-in user's id for the length of a transaction. */
export const USER_SETTING = 'brakeline.user_id';
