import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import type {ScreenProps} from '../../utils/screen-props';
import {OwnScans} from './components/own-scans';
import {looks} from './scan-state';

/** Where a recall notice leads: the packs of that batch which this mechanic scanned. */
export function RecalledScansScreen({route}: ScreenProps<'RecalledScans'>) {
  const {t} = useTranslation();
  return (
    <OwnScans
      filters={route.params}
      header={
        <Notice
          {...looks.recalled}
          title={t('scans.headlines.recalled')}
          message={t('scans.advice.recalled')}
        />
      }
    />
  );
}
