import {roles} from '@brakeline/contract';
import {OutboxScreen} from '../../screens/outbox/outbox.screen';
import type {Screens} from '../screen';

export type OutboxParams = {Outbox: undefined};

export const outboxScreens: Screens<OutboxParams> = {
  Outbox: {component: OutboxScreen, title: 'outbox.title', path: 'outbox', roles},
};
