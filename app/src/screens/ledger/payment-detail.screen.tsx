import {formatRupees, type Payment} from '@brakeline/contract';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  Card,
  Details,
  Notice,
  PhotoDetail,
  QueryView,
  Row,
  Screen,
  StatusChip,
  Text,
} from '../../components';
import {PaymentReview} from '../../components/payments/payment-review';
import {paymentName, paymentStatus} from '../../components/payments/payment-row';
import {useRead} from '../../hooks/use-read';
import {useUser} from '../../hooks/use-session';
import {useWrite} from '../../hooks/use-write';
import {paymentsApi} from '../../services/payments.api';
import {formatDay, formatInstant} from '../../utils/dates';
import type {ScreenProps} from '../../utils/screen-props';
import {BounceSheet} from './components/bounce-sheet';
import {ReversalSheet} from './components/reversal-sheet';

function Summary({payment}: {payment: Payment}) {
  const {t} = useTranslation();
  const {amount, mode, status, decisionReason} = payment;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="display">{formatRupees(amount)}</Text>
        <StatusChip {...paymentStatus(t, payment)} />
      </View>
      {status === 'pending_verification' && (
        <Text variant="caption">{t('payments.countsOnceVerified')}</Text>
      )}
      {status === 'rejected' && !!decisionReason && (
        <Notice tone="danger" message={decisionReason} />
      )}
      <Details
        items={[
          {label: t('payments.mode'), value: paymentName(t, payment)},
          {
            label: t(mode === 'cheque' ? 'payments.chequeDate' : 'payments.paidOn'),
            value: formatDay(payment.paidOn),
          },
          {label: t('ledger.againstBill'), value: payment.billNo},
          {label: t('payments.recordedBy'), value: payment.recordedByName},
          {label: t('payments.recordedAt'), value: formatInstant(payment.createdAt)},
        ]}
      />
      {!!payment.receiptUrl && (
        <PhotoDetail source={payment.receiptUrl} label={t('payments.receipt')} />
      )}
    </Card>
  );
}

function Corrections({payment}: {payment: Payment}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState<'bounce' | 'reversal'>();
  const sheet = {
    subtitle: `${paymentName(t, payment)} · ${formatRupees(payment.amount)}`,
    onClose: () => setOpen(undefined),
  };
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="outline"
        className="grow"
        label={t('ledger.reversal.submit')}
        onPress={() => setOpen('reversal')}
      />
      {payment.mode !== 'cash' && (
        <Button
          variant="danger-outline"
          className="grow"
          label={t('payments.bounce.title')}
          onPress={() => setOpen('bounce')}
        />
      )}
      {open === 'bounce' && <BounceSheet id={payment.id} {...sheet} />}
      {open === 'reversal' && <ReversalSheet refId={payment.id} {...sheet} />}
    </View>
  );
}

export function PaymentDetailScreen({route}: ScreenProps<'PaymentDetail'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useUser();
  const read = useRead(paymentsApi.get, {id: route.params.id});
  const [decide] = useWrite(paymentsApi.decide);
  // Pushed, so that Back returns to the payment that it is being compared with.
  const openOther = (id: string) => navigation.dispatch(StackActions.push('PaymentDetail', {id}));
  return (
    <Screen onRefresh={read.refresh}>
      <QueryView query={read}>
        {payment => (
          <>
            {role !== 'retailer' && (
              <Row
                initials={payment.shopName}
                title={payment.shopName}
                subtitle={t('ledger.title')}
                onPress={() =>
                  navigation.navigate(
                    'RetailerLedger',
                    {retailerId: payment.retailerId},
                    {pop: true},
                  )
                }
              />
            )}
            <Summary payment={payment} />
            {role === 'admin' && (
              <PaymentReview payment={payment} onDecide={decide} onOpenPayment={openOther} />
            )}
            {role === 'admin' && payment.status === 'verified' && <Corrections payment={payment} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
