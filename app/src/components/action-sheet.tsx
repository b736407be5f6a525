import type {Tone} from '../theme';
import type {Action} from './button';
import {Sheet, type SheetHeading} from './sheet';
import {Text} from './text';
import {IconTile} from './tile';
import {Touchable} from './touchable';

export interface MenuAction extends Required<Action> {
  tone?: Tone;
}

/** A menu. Choosing an action closes it. */
export function ActionSheet({
  actions,
  ...heading
}: SheetHeading & {actions: readonly MenuAction[]}) {
  return (
    <Sheet {...heading}>
      {actions.map(({label, icon, tone, onPress}) => (
        <Touchable
          key={label}
          className="flex-row items-center gap-3 rounded-md"
          onPress={() => {
            heading.onClose();
            onPress();
          }}>
          <IconTile icon={icon} tone={tone} />
          <Text variant="strong" className="flex-1">
            {label}
          </Text>
        </Touchable>
      ))}
    </Sheet>
  );
}
