import {roles} from '@brakeline/contract';
import {ProfileScreen} from '../../screens/profile/profile.screen';
import type {Screens} from '../screen';

export type ProfileParams = {Profile: undefined};

export const profileScreens: Screens<ProfileParams> = {
  Profile: {component: ProfileScreen, title: 'shell.profile', path: 'profile', roles},
};
