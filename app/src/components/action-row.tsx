import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
// ReanimatedSwipeable needs the worklets Babel plugin, which the browser build does not run.
import {Swipeable} from 'react-native-gesture-handler';
import {useTheme} from '../theme';
import {ActionSheet, type MenuAction} from './action-sheet';
import {IconButton} from './button';
import {Icon} from './icon';
import {Row, type RowProps} from './row';
import {Text} from './text';
import {Touchable} from './touchable';

export interface ActionRowProps extends Omit<RowProps, 'trailing'> {
  actions: readonly MenuAction[];
}

const SWIPE_ACTIONS = 2;

/** A Row with a menu of actions. A swipe is a short cut to the first two. */
export function ActionRow({actions, ...row}: ActionRowProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  // A mouse drag ends in a click, which must not also open the record.
  const swiped = useRef(false);
  const swipeable = useRef<Swipeable>(null);
  // A list can recycle this row for another record, so the menu keeps what it was opened for.
  const [menu, setMenu] = useState<Pick<ActionRowProps, 'title' | 'actions'>>();
  useEffect(() => {
    swipeable.current?.reset();
    swiped.current = false;
  }, [row.overline, row.title, row.subtitle]);

  const renderShortCuts = () => (
    <View aria-hidden className="flex-row gap-2 pl-2">
      {actions.slice(0, SWIPE_ACTIONS).map(({label, icon, tone = 'accent', onPress}) => (
        <Touchable
          key={label}
          tabIndex={-1}
          className="w-20 items-center justify-center rounded-lg px-1"
          style={{backgroundColor: colors[`${tone}-tint`]}}
          onPress={() => {
            swipeable.current?.close();
            onPress();
          }}>
          <Icon name={icon} tone={tone} />
          <Text variant="small" tone={tone} numberOfLines={2} className="text-center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );

  return (
    <>
      <Swipeable
        ref={swipeable}
        onSwipeableOpenStartDrag={() => (swiped.current = true)}
        onSwipeableClose={() => (swiped.current = false)}
        overshootRight={false}
        renderRightActions={renderShortCuts}>
        <Row
          {...row}
          onPress={row.onPress && (() => swiped.current || row.onPress?.())}
          trailing={
            <IconButton
              icon="dots-vertical"
              tone="muted"
              label={t('common.actionsFor', {name: row.title})}
              onPress={() => setMenu({title: row.title, actions})}
            />
          }
        />
      </Swipeable>
      {menu && <ActionSheet {...menu} onClose={() => setMenu(undefined)} />}
    </>
  );
}
