import {formatRupees, importFaults, type ImportReport} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Grid, Notice, SectionTitle, StatCard, StatusChip, Text} from '../../../components';
import type {Tone} from '../../../theme';
import {isFailure} from '../../../utils/failure';
import {formatCount} from '../../../utils/numbers';
import type {Attempt} from '../use-import';
import {ChangeList} from './change-list';
import {FaultList} from './fault-list';

function Counts({report: {created, updated, unchanged}}: {report: ImportReport}) {
  const {t} = useTranslation();
  return (
    <Grid wideColumns={3}>
      <StatCard
        icon="plus"
        tone="success"
        label={t('imports.created')}
        value={formatCount(created)}
      />
      <StatCard
        icon="pencil-outline"
        tone="warning"
        label={t('imports.updated')}
        value={formatCount(updated)}
      />
      <StatCard
        icon="equal"
        tone="muted"
        label={t('imports.unchanged')}
        value={formatCount(unchanged)}
      />
    </Grid>
  );
}

function Names({label, names, tone}: {label: string; names: string[]; tone: Tone}) {
  if (names.length === 0) return null;
  return (
    <View role="group" aria-label={label} className="gap-1">
      <Text variant="label">{label}</Text>
      <View className="flex-row flex-wrap gap-2">
        {names.map((name, place) => (
          <StatusChip key={place} label={name} tone={tone} />
        ))}
      </View>
    </View>
  );
}

function Columns({report}: {report: ImportReport}) {
  const {t} = useTranslation();
  const matched = report.matched.map(({heading, column}) => {
    const name = t(`imports.columns.${column}`);
    return name.toLowerCase() === heading.toLowerCase() ? name : `${heading} → ${name}`;
  });
  const absent = report.absent.map(column => t(`imports.columns.${column}`));
  return (
    <Card>
      <Names label={t('imports.matched')} names={matched} tone="success" />
      <Names label={t('imports.ignored')} names={report.ignored} tone="warning" />
      <Names label={t('imports.absent')} names={absent} tone="muted" />
    </Card>
  );
}

/** What the server made of a file: its faults, or its columns and changes. */
export function Findings({attempt}: {attempt: Attempt}) {
  const {t} = useTranslation();
  if (attempt.step === 'checking') return null;
  if (attempt.step === 'failed') {
    const {data: faults} = importFaults.safeParse(
      isFailure(attempt.error) && attempt.error.details,
    );
    return faults && <FaultList faults={faults} />;
  }
  const {report, step} = attempt;
  return (
    <>
      <Counts report={report} />
      {report.total !== null && (
        <StatCard icon="sigma" label={t('imports.total')} value={formatRupees(report.total)} />
      )}
      {step === 'checked' && report.total !== null && report.created > 0 && (
        <Notice tone="warning" message={t('imports.checkTotal')} />
      )}
      <SectionTitle title={t('imports.columnsTitle')} />
      <Columns report={report} />
      {report.preview.length > 0 && <ChangeList report={report} />}
    </>
  );
}
