import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Figures, PagedList, Photo} from '../../../components';
import {PaymentReview} from '../../../components/payments/payment-review';
import {PaymentRow} from '../../../components/payments/payment-row';
import {usePaged} from '../../../hooks/use-paged';
import {useWrite} from '../../../hooks/use-write';
import {paymentsApi} from '../../../services/payments.api';

export function PaymentApprovals() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const payments = usePaged(paymentsApi.awaiting, {});
  const [decide] = useWrite(paymentsApi.decide);
  const open = (id: string) => navigation.navigate('PaymentDetail', {id});
  return (
    <PagedList
      list={payments}
      wideColumns={2}
      keyOf={({id}) => id}
      renderItem={payment => (
        <PaymentRow payment={payment} status={undefined} onPress={() => open(payment.id)}>
          <View className="flex-row items-center gap-3">
            {!!payment.receiptUrl && (
              <Photo source={payment.receiptUrl} size={44} label={t('payments.receipt')} />
            )}
            <View className="flex-1">
              <Figures
                items={[
                  {label: t('payments.recordedBy'), value: payment.recordedByName},
                  {label: t('ledger.againstBill'), value: payment.billNo},
                ]}
              />
            </View>
          </View>
          <PaymentReview payment={payment} onDecide={decide} onOpenPayment={open} />
        </PaymentRow>
      )}
      empty={{
        icon: 'check-all',
        tone: 'success',
        title: t('payments.noneWaiting'),
        message: t('payments.noneWaitingHint'),
      }}
    />
  );
}
