import type {Role} from '@brakeline/contract';
import type {ParseKeys} from 'i18next';
import type {ReactNode} from 'react';
import type {IconName} from '../components';

export interface Screen<Params = never> {
  component(props: {route: {params: Params}}): ReactNode;
  /** A screen can refine it with `navigation.setOptions({title})`. */
  title: ParseKeys;
  /** Its address in a browser, such as `orders/:id`. Other params travel in the query. */
  path: string;
  /** An address holds only text, so any other param needs a reader, such as `{days: Number}`. */
  parse?: Record<string, (text: string) => unknown>;
  roles: readonly Role[];
  /** For the roles whose tabs name this screen. Its other roles open it as a detail screen. */
  tab?: {icon: IconName; useBadge?(): number};
}

/** An area's screens, given the params that each one takes. */
export type Screens<ParamList> = {[Name in keyof ParamList]: Screen<ParamList[Name]>};
