import {useState} from 'react';
import {Button, type ButtonProps, Notice} from '../../../components';
import {failureText} from '../../../i18n';

interface WithdrawButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'busy'> {
  withdraw(): Promise<unknown>;
  onDone(): void;
}

/** For a sheet, so it shows its own failure: a toast would be dimmed underneath. */
export function WithdrawButton({withdraw, onDone, ...button}: WithdrawButtonProps) {
  const [failure, setFailure] = useState<unknown>();
  return (
    <>
      <Button {...button} onPress={() => withdraw().then(onDone, setFailure)} />
      {!!failure && <Notice tone="danger" message={failureText(failure)} />}
    </>
  );
}
