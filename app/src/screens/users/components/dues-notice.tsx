import {formatRupees, type Paise} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components';

export function DuesNotice({balance}: {balance: Paise}) {
  const {t} = useTranslation();
  const amount = formatRupees(Math.abs(balance));
  return (
    <Notice
      tone="warning"
      message={t(balance > 0 ? 'users.deletions.owes' : 'users.deletions.advance', {amount})}
    />
  );
}
