import {authRoutes} from '@brakeline/contract';
import {mutation} from './api';

export const authApi = {requestCode: mutation(authRoutes.requestCode)};
