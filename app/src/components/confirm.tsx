import {createContext, useCallback, useContext, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ButtonPair} from './button-pair';
import type {IconName} from './icon';
import {OverlayStack} from './overlay';
import {Sheet} from './sheet';
import {Text} from './text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  /** For what destroys or cannot be undone. */
  danger?: boolean;
}

type Asked = Question & {answer(confirmed: boolean): void};

const ConfirmContext = createContext<((question: Question) => Promise<boolean>) | null>(null);

/** `if (await confirm({…}))`. React Native's Alert does nothing in a browser. */
export function useConfirm() {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider above it.');
  return confirm;
}

export function useConfirmDiscard() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.form.discardTitle'),
      message: t('common.form.discardMessage'),
      confirmLabel: t('common.form.discard'),
      cancelLabel: t('common.form.keepEditing'),
      danger: true,
    });
}

function ConfirmSheet({title, message, confirmLabel, cancelLabel, icon, danger, answer}: Asked) {
  const {t} = useTranslation();
  return (
    <Sheet
      title={title}
      icon={icon ?? (danger ? 'alert-outline' : 'help-circle-outline')}
      tone={danger ? 'danger' : 'accent'}
      onClose={() => answer(false)}
      footer={
        <ButtonPair
          secondary={{label: cancelLabel ?? t('common.cancel'), onPress: () => answer(false)}}
          primary={{
            label: confirmLabel,
            variant: danger ? 'danger' : 'primary',
            onPress: () => answer(true),
          }}
        />
      }>
      <Text>{message}</Text>
    </Sheet>
  );
}

export function ConfirmProvider({children}: {children: ReactNode}) {
  const [asked, setAsked] = useState<Asked>();
  const confirm = useCallback(async (question: Question) => {
    const confirmed = await new Promise<boolean>(answer => setAsked({...question, answer}));
    setAsked(undefined);
    return confirmed;
  }, []);
  return (
    <ConfirmContext.Provider value={confirm}>
      <OverlayStack foremost={asked && <ConfirmSheet {...asked} />}>{children}</OverlayStack>
    </ConfirmContext.Provider>
  );
}
