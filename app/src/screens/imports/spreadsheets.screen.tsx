import {importKinds, type ImportKind} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, FilterChips, Notice, Screen, Text} from '../../components';
import {useDevice} from '../../context/device.context';
import type {Documents} from '../../device/device';
import {FileCard} from './components/file-card';
import {Findings} from './components/findings';
import {KindCard} from './components/kind-card';
import {useImport} from './use-import';

function ImportDesk({documents}: {documents: Documents}) {
  const {t} = useTranslation();
  const [kind, setKind] = useState<ImportKind>('catalogue');
  const {attempt, progress, choose, apply, close} = useImport(kind, documents);

  if (attempt) {
    return (
      <Screen wide key="file">
        <FileCard
          {...{kind, attempt, progress}}
          onChoose={choose}
          onApply={apply}
          onClose={close}
        />
        <Findings attempt={attempt} />
      </Screen>
    );
  }
  return (
    <Screen wide>
      <FilterChips
        wrap
        label={t('imports.whatToImport')}
        options={importKinds.map(value => ({value, label: t(`imports.kinds.${value}.name`)}))}
        value={kind}
        onChange={setKind}
      />
      <KindCard kind={kind} onChoose={choose} />
      <Notice title={t('imports.firstSteps')} message={t('imports.firstStepsHint')} />
      <Notice
        icon="tray-arrow-down"
        title={t('imports.exports')}
        message={t('imports.exportsHint')}
      />
    </Screen>
  );
}

export function SpreadsheetsScreen() {
  const {t} = useTranslation();
  const {documents, apiUrl} = useDevice();
  if (documents) return <ImportDesk documents={documents} />;
  return (
    <Screen>
      <EmptyState icon="monitor" title={t('imports.atDesk')} message={t('imports.atDeskHint')} />
      <Text variant="strong" tone="accent" selectable className="-mt-6 mb-6 text-center">
        {`${apiUrl}/desk/`}
      </Text>
      <Notice
        icon="tray-arrow-down"
        title={t('imports.exports')}
        message={t('imports.exportsHint')}
      />
    </Screen>
  );
}
