import type {Batch} from '@brakeline/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Photo, ProgressBar, Row, Text} from '../../../components';
import {useRead} from '../../../hooks/use-read';
import {batchesApi} from '../../../services/batches.api';
import {formatDay} from '../../../utils/dates';
import {batchStatusOf} from '../batch-status';

const POLL_MS = 500;

/** Follows a batch for as long as its codes are being made. */
function Progress({batch}: {batch: Batch}) {
  const {t} = useTranslation();
  const [made, setMade] = useState(false);
  const {data} = useRead(batchesApi.get, made ? skipToken : {id: batch.id}, {pollEveryMs: POLL_MS});
  const {generated, quantity} = data ?? batch;
  if (made) return null;
  if (generated === quantity) setMade(true);
  const label = t('batches.making', {generated, quantity});
  return (
    <View className="gap-1">
      <Text variant="caption">{label}</Text>
      <ProgressBar label={label} share={generated / quantity} />
    </View>
  );
}

export function BatchRow({batch, onPress}: {batch: Batch; onPress?(): void}) {
  const {t} = useTranslation();
  return (
    <Row
      leading={<Photo source={batch.imageUrl} size={44} icon="qrcode" />}
      overline={`${t('batches.numbered', {number: batch.number})} · ${batch.partNumber}`}
      title={batch.productName}
      subtitle={`${t('batches.codes', {count: batch.quantity})} · ${formatDay(batch.createdAt)}`}
      status={batchStatusOf(batch.status)}
      onPress={onPress}>
      {batch.generated < batch.quantity && <Progress key={batch.id} batch={batch} />}
    </Row>
  );
}
