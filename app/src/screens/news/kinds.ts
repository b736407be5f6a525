import type {PushKind, PushMessage} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import type {IconName} from '../../components';
import type {Tone} from '../../theme';

export const kinds = {
  order_placed: {record: 'order', icon: 'cart-outline', tone: 'info'},
  order_dispatched: {record: 'order', icon: 'truck-fast-outline', tone: 'violet'},
  payment_recorded: {record: 'payment', icon: 'cash-clock', tone: 'warning'},
  payment_verified: {record: 'payment', icon: 'cash-check', tone: 'success'},
  payment_rejected: {record: 'payment', icon: 'cash-remove', tone: 'danger'},
  payment_bounced: {record: 'payment', icon: 'cash-refund', tone: 'danger'},
  claim_approved: {record: 'claim', icon: 'clipboard-check-outline', tone: 'success'},
  claim_rejected: {record: 'claim', icon: 'clipboard-remove-outline', tone: 'danger'},
  claim_fulfilled: {record: 'claim', icon: 'gift-outline', tone: 'violet'},
  account_approved: {record: 'account', icon: 'store-check-outline', tone: 'success'},
  account_rejected: {record: 'account', icon: 'store-remove-outline', tone: 'danger'},
  batch_recalled: {record: 'recall', icon: 'alert-octagon-outline', tone: 'danger'},
  announcement: {record: 'announcement', icon: 'bullhorn-outline', tone: 'accent'},
} as const satisfies Record<PushKind, {record: string; icon: IconName; tone: Tone}>;

export function useOpenRecord() {
  const navigation = useNavigation();
  return ({kind, recordId: id}: Pick<PushMessage, 'kind' | 'recordId'>) => {
    const open = {
      order: () => navigation.navigate('OrderDetail', {id}),
      payment: () => navigation.navigate('PaymentDetail', {id}),
      claim: () => navigation.navigate('ClaimDetail', {id}),
      account: () => navigation.navigate('RetailerDetail', {id}),
      recall: () => navigation.navigate('RecalledScans', {batchId: id}),
      announcement: () => navigation.navigate('News', {type: undefined}),
    };
    open[kinds[kind].record]();
  };
}
