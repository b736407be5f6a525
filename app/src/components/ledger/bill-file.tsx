import type {Bill} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {Button} from '../button';
import {PhotoDetail} from '../photo-detail';

interface BillFileProps {
  bill: Pick<Bill, 'fileUrl' | 'fileType'>;
  onOpenPdf(url: string): void;
}

/** A photo opens full screen, and a PDF outside the app. */
export function BillFile({bill: {fileUrl, fileType}, onOpenPdf}: BillFileProps) {
  const {t} = useTranslation();
  if (!fileUrl) return null;
  return fileType === 'application/pdf' ? (
    <Button
      variant="tint"
      icon="file-pdf-box"
      label={t('ledger.openPdf')}
      onPress={() => onOpenPdf(fileUrl)}
    />
  ) : (
    <PhotoDetail source={fileUrl} label={t('ledger.billCopy')} />
  );
}
