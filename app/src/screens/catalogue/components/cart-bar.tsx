import {formatRupees, orderTotal} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FloatingBar, type ButtonProps} from '../../../components';
import type {CartLine} from '../../../features/cart-lines';

export function CartBar({lines, action}: {lines: readonly CartLine[]; action: ButtonProps}) {
  const {t} = useTranslation();
  const count = lines.reduce((units, {qty}) => units + qty, 0);
  return (
    <FloatingBar
      caption={t('catalogue.cart.units', {count})}
      value={formatRupees(orderTotal(lines))}
      action={action}
    />
  );
}
