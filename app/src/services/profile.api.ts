import {profileRoutes} from '@brakeline/contract';
import {mutation, query} from './api';

/** The session follows both answers, so screens read the profile with `useUser`. */
export const profileApi = {get: query(profileRoutes.get), update: mutation(profileRoutes.update)};
