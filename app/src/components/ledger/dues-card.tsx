import {
  ageingBuckets,
  formatRupees,
  type Ageing,
  type AgeingBucket,
  type Ledger,
  type Paise,
} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Tone} from '../../theme';
import {formatInstant, formatTime, toDay, today} from '../../utils/dates';
import {SegmentedBar} from '../bars';
import {Card} from '../card';
import {Figures} from '../details';
import {StatusChip} from '../status-chip';
import {Text} from '../text';

const tones: Record<AgeingBucket, Tone> = {
  notDue: 'accent',
  days1To30: 'warning',
  days31To60: 'danger',
  days61To90: 'danger',
  over90: 'danger',
};

/** What is open, by age. Empty buckets are left out. */
export function AgeingBar({ageing}: {ageing: Ageing}) {
  const {t} = useTranslation();
  const parts = ageingBuckets
    .map(bucket => ({
      label: t(`ledger.ageing.${bucket}`),
      value: ageing[bucket],
      tone: tones[bucket],
    }))
    .filter(({value}) => value > 0);
  if (parts.length === 0) return null;
  return (
    <View className="gap-2">
      <SegmentedBar segments={parts} />
      <Figures items={parts.map(part => ({...part, value: formatRupees(part.value)}))} />
    </View>
  );
}

interface DuesCardProps {
  /** Whose dues they are, where the screen does not say. */
  title?: string;
  label: string;
  amount: Paise;
  dues: {overdue: Paise; ageing?: Ageing};
}

export function DuesCard({title, label, amount, dues: {overdue, ageing}}: DuesCardProps) {
  const {t} = useTranslation();
  return (
    <Card>
      {!!title && <Text variant="heading">{title}</Text>}
      <View accessible>
        <Text variant="label">{label}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="display">{formatRupees(amount)}</Text>
          {overdue > 0 && (
            <StatusChip
              tone="danger"
              label={t('ledger.overdue', {amount: formatRupees(overdue)})}
            />
          )}
        </View>
      </View>
      {ageing && <AgeingBar ageing={ageing} />}
    </Card>
  );
}

type Balance = Pick<Ledger, 'balance' | 'overdue'> & Partial<Pick<Ledger, 'ageing' | 'asOf'>>;

/** One retailer's balance, which below zero is an advance. */
export function BalanceCard({title, dues}: {title?: string; dues: Balance}) {
  const {t} = useTranslation();
  const {balance, asOf} = dues;
  const kind = t(balance < 0 ? 'ledger.inAdvance' : 'ledger.outstanding');
  const when = asOf && (toDay(asOf) === today() ? formatTime(asOf) : formatInstant(asOf));
  return (
    <DuesCard
      title={title}
      label={when ? t('ledger.asOf', {kind, when}) : kind}
      amount={Math.abs(balance)}
      dues={dues}
    />
  );
}
