import type {ImportKind} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, ButtonPair, Notice, ProgressBar, Row, Text} from '../../../components';
import {failureText} from '../../../i18n';
import type {Attempt} from '../use-import';

interface FileCardProps {
  kind: ImportKind;
  attempt: Attempt;
  /** How much of the file has been sent, from 0 to 1. */
  progress: number;
  onChoose(): void;
  onApply(): void;
  onClose(): void;
}

function NextStep({attempt, progress, onChoose, onApply, onClose}: FileCardProps) {
  const {t} = useTranslation();
  const cancel = {label: t('common.cancel'), onPress: onClose};
  const chooseAgain = {label: t('imports.chooseAgain'), onPress: onChoose};

  if (attempt.step === 'checking' || attempt.step === 'importing') {
    const label = t(progress < 1 ? 'imports.sending' : `imports.${attempt.step}`);
    return (
      <>
        <ProgressBar label={t('imports.sending')} share={progress} />
        <Button busy variant="tint" label={label} onPress={onApply} />
      </>
    );
  }
  if (attempt.step === 'failed') {
    return (
      <>
        <Notice tone="danger" message={failureText(attempt.error)} />
        <ButtonPair secondary={cancel} primary={chooseAgain} />
      </>
    );
  }

  const count = attempt.report.created + attempt.report.updated;
  if (attempt.step === 'imported' || count === 0) {
    return (
      <>
        <Notice
          tone="success"
          message={count > 0 ? t('imports.imported', {count}) : t('imports.nothingNew')}
        />
        <Button label={t('imports.another')} onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <Text>{t('imports.notYetStored')}</Text>
      <ButtonPair
        secondary={cancel}
        primary={{label: t('imports.apply', {count}), onPress: onApply}}
      />
    </>
  );
}

export function FileCard(props: FileCardProps) {
  const {t} = useTranslation();
  return (
    <Row
      icon="file-table-outline"
      overline={t(`imports.kinds.${props.kind}.name`)}
      title={props.attempt.file.name}>
      <View aria-live="polite" className="gap-3">
        <NextStep {...props} />
      </View>
    </Row>
  );
}
