import {type Batch, batchRoutes, labelGrid, labelRangeOf} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSheet, Row} from '../../../components';
import {useOpenFile} from '../../../hooks/use-open-file';

const icons = {labels: 'file-pdf-box', codes: 'file-delimited-outline'} as const;

/** A row that asks which labels are wanted, then opens the file. */
export function Download({batch, file}: {batch: Batch; file: keyof typeof icons}) {
  const {t} = useTranslation();
  const {open} = useOpenFile();
  const [asking, setAsking] = useState(false);
  const heading = {
    icon: icons[file],
    title: t(`batches.labels.${file}`),
    subtitle: t(`batches.labels.${file}Hint`, {perSheet: labelGrid.across * labelGrid.down}),
  };
  return (
    <>
      <Row {...heading} onPress={() => setAsking(true)} />
      {asking && (
        <FormSheet
          {...heading}
          schema={labelRangeOf(batch)}
          initial={{first: 1, last: batch.quantity}}
          fields={[
            {name: 'first', kind: 'whole', label: t('batches.labels.first')},
            {name: 'last', kind: 'whole', label: t('batches.labels.last')},
          ]}
          submitLabel={t('batches.labels.download')}
          onSubmit={range => open(batchRoutes[file], {id: batch.id, ...range})}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
