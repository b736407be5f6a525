import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {Modal, Platform} from 'react-native';
import {ThemeScope} from '../theme';

interface Stack {
  topId?: string;
  foremost?: ReactNode;
  setOpenIds?: Dispatch<SetStateAction<string[]>>;
}

const unstacked: Stack = {};
const StackContext = createContext(unstacked);

/**
 * Draws `foremost` above every open Overlay. iOS presents a Modal only from the topmost one,
 * so that is where it is rendered.
 */
export function OverlayStack({foremost, children}: {foremost: ReactNode; children: ReactNode}) {
  const [openIds, setOpenIds] = useState<string[]>([]);
  const topId = openIds.at(-1);
  const stack = useMemo(() => ({topId, foremost, setOpenIds}), [topId, foremost]);
  return (
    <>
      <StackContext.Provider value={stack}>{children}</StackContext.Provider>
      {!topId && foremost}
    </>
  );
}

interface OverlayProps {
  label: string;
  /** Called for Escape and Android's Back. */
  onClose(): void;
  children: ReactNode;
}

/** A dialog over the whole window, open for as long as it is rendered. */
export function Overlay({label, onClose, children}: OverlayProps) {
  const id = useId();
  const {topId, foremost, setOpenIds} = useContext(StackContext);
  const covered = topId === id ? !!foremost : !!topId;

  useEffect(() => {
    setOpenIds?.(ids => [...ids, id]);
    return () => setOpenIds?.(ids => ids.filter(other => other !== id));
  }, [id, setOpenIds]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // A browser draws nested Modals side by side, and would still read out a covered one.
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={() => onClose()}>
      <ThemeScope>{children}</ThemeScope>
      <StackContext.Provider value={unstacked}>{topId === id && foremost}</StackContext.Provider>
    </Modal>
  );
}
