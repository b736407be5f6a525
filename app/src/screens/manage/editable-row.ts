import {recordActions} from '../../components/record-actions';
import {i18n} from '../../i18n';

type Switchable = Parameters<typeof recordActions>[0];

interface Editing<Item> {
  onEdit(record: Item): void;
  update(change: Switchable): Promise<unknown>;
}

/** What the row of any record that can be edited and deactivated has. */
export function editableRow<Item extends Switchable>(
  record: Item,
  {onEdit, update}: Editing<NoInfer<Item>>,
) {
  const onPress = () => onEdit(record);
  return {
    onPress,
    status: record.active
      ? undefined
      : ({label: i18n.t('common.inactive'), tone: 'muted'} as const),
    actions: recordActions(record, onPress, update),
  };
}
