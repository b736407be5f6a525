import {importRoutes, limits, type ImportKind} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {ButtonPair, Row, Text, type IconName} from '../../../components';
import {useOpenFile} from '../../../hooks/use-open-file';

const icons: Record<ImportKind, IconName> = {
  catalogue: 'disc',
  users: 'account-group-outline',
  'opening-dues': 'cash-clock',
  bills: 'receipt-text-outline',
};

export function KindCard({kind, onChoose}: {kind: ImportKind; onChoose(): void}) {
  const {t} = useTranslation();
  const {open, opening} = useOpenFile();
  const megabytes = limits.importBytes / 1024 / 1024;
  return (
    <Row
      icon={icons[kind]}
      title={t(`imports.kinds.${kind}.name`)}
      subtitle={t('imports.limits', {megabytes, rows: limits.importRows})}>
      <Text>{t(`imports.kinds.${kind}.about`)}</Text>
      <Text variant="caption">{t('imports.previewFirst')}</Text>
      <ButtonPair
        secondary={{
          label: t('imports.template'),
          icon: 'tray-arrow-down',
          busy: opening,
          onPress: () => open(importRoutes.template, {kind}),
        }}
        primary={{label: t('imports.choose'), icon: 'file-upload-outline', onPress: onChoose}}
      />
    </Row>
  );
}
