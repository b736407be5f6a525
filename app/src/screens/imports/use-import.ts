import {importRoutes, type ImportKind, type ImportReport} from '@brakeline/contract';
import {useState} from 'react';
import type {Documents, LocalFile} from '../../device/device';
import {useUpload} from '../../hooks/use-upload';

export type Attempt = {file: LocalFile} & (
  | {step: 'checking'}
  | {step: 'checked' | 'importing' | 'imported'; report: ImportReport}
  | {step: 'failed'; error: unknown}
);

/** Takes a file through its dry run and then, if asked, its import. */
export function useImport(kind: ImportKind, documents: Documents) {
  const [upload, {progress}] = useUpload(importRoutes.run);
  const [attempt, setAttempt] = useState<Attempt>();

  async function send(file: LocalFile, dryRun: boolean) {
    try {
      const report = await upload(file, {kind, dryRun});
      setAttempt({file, report, step: dryRun ? 'checked' : 'imported'});
    } catch (error) {
      setAttempt({file, error, step: 'failed'});
    }
  }

  async function choose() {
    const file = await documents.pick(['.xlsx', '.csv', '.tsv', '.txt']);
    if (file === 'cancelled') return;
    setAttempt({file, step: 'checking'});
    await send(file, true);
  }

  async function apply() {
    if (attempt?.step !== 'checked') return;
    setAttempt({...attempt, step: 'importing'});
    await send(attempt.file, false);
  }

  return {attempt, progress, choose, apply, close: () => setAttempt(undefined)};
}
