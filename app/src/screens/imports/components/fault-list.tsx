import {faultyCell, problemMessages, type ImportFault, type ProblemCode} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, SectionTitle, Text} from '../../../components';
import {failureText, problemText} from '../../../i18n';
import {NumberedRow} from './numbered-row';

const FAULTS_AT_A_TIME = 100;

const isProblem = (code: string): code is ProblemCode => code in problemMessages;

const causeOf = ({code, params, message}: ImportFault) =>
  isProblem(code) ? problemText({code, params}) : failureText({code, message, details: params});

export function FaultList({faults}: {faults: ImportFault[]}) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(FAULTS_AT_A_TIME);
  return (
    <>
      <SectionTitle title={t('imports.toCorrect')} />
      <Card flush role="list">
        {faults.slice(0, shown).map((fault, place) => (
          <NumberedRow key={place} row={fault.row} first={place === 0}>
            {!!fault.heading && <Text variant="strong">{faultyCell(fault)}</Text>}
            <Text tone="danger">{causeOf(fault)}</Text>
          </NumberedRow>
        ))}
      </Card>
      {faults.length > shown && (
        <Button
          variant="tint"
          label={t('imports.showMore')}
          onPress={() => setShown(shown + FAULTS_AT_A_TIME)}
        />
      )}
    </>
  );
}
