import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { v7 as uuidV7 } from 'uuid';
import { FILE_TRANSFER_TIMEOUT_MS, type ApiClient } from '@/api/api-client';
import { useAction, type Action } from '@/features/errors/useAction';
import { useSession } from '@/features/session/SessionContext';
import type { PickedFile } from '@/platform/files';
import { useServices } from '@/platform/ServicesContext';
import type { FileOptions, FileReport, Upload } from './import-api';

export const IMPORT_PHASES = ['preparing', 'importing', 'downloading'] as const;
export type ImportPhase = (typeof IMPORT_PHASES)[number];

export interface FileImport<Options = FileOptions, Report = FileReport> {
  file: PickedFile | null;
  pickFile: Action<[]>;
  options: Partial<Options>;
  changeOptions: (changes: Partial<Options>) => void;
  /** The dry run for `file` and `options`. It keeps its data while changed options are checked. */
  preview: UseQueryResult<Report>;
  submit: Action<[]>;
  /** Applies while `submit` is busy. */
  phase: ImportPhase;
  result: Report | null;
}

/** The state of an import screen: pick a file, preview it with options, then import it. */
export function useFileImport<Options extends FileOptions, Report extends FileReport>(
  uploadFile: (api: ApiClient, upload: Upload<Partial<Options>>) => Promise<Report>,
): FileImport<Options, Report> {
  const { filePicker } = useServices();
  const { createApi, requireSync, syncScheduler } = useSession();
  // The id distinguishes two selections of one file, which may have been edited in between.
  const [file, setFile] = useState<(PickedFile & { id: string }) | null>(null);
  const [options, setOptions] = useState<Partial<Options>>({});
  const [phase, setPhase] = useState<ImportPhase>('preparing');
  const [result, setResult] = useState<Report | null>(null);

  const pickFile = useAction(async () => {
    const pickedFile = await filePicker.pickSpreadsheet();
    if (!pickedFile) return;
    setFile({ ...pickedFile, id: uuidV7() });
    setOptions({});
  });

  async function loadPreview(pickedFile: PickedFile): Promise<Report> {
    await requireSync();
    return uploadFile(createApi(FILE_TRANSFER_TIMEOUT_MS), {
      file: pickedFile,
      options,
      dryRun: 'true',
    });
  }
  const preview = useQuery<Report>({
    queryKey: ['importPreview', file?.id, options],
    queryFn: file ? () => loadPreview(file) : skipToken,
    placeholderData: (previousReport, previousQuery) =>
      previousQuery?.queryKey[1] === file?.id ? previousReport : undefined,
    staleTime: Infinity,
    structuralSharing: false,
  });

  const submit = useAction(async () => {
    if (!file) return;
    setPhase('preparing');
    await requireSync();
    setPhase('importing');
    const report = await uploadFile(createApi(FILE_TRANSFER_TIMEOUT_MS), {
      file,
      options,
      dryRun: 'false',
    });
    setPhase('downloading');
    // The import has succeeded even if this cycle fails. The scheduler then retries the pull.
    await syncScheduler.syncNow();
    setResult(report);
  }, 'inline');

  function changeOptions(changes: Partial<Options>): void {
    setOptions((currentOptions) => ({ ...currentOptions, ...changes }));
  }

  return { file, pickFile, options, changeOptions, preview, submit, phase, result };
}
