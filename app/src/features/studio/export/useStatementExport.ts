import { api, MINUTE_MS, type EarningStatus } from '@bogosa/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { download } from '@/services/api';
import { saveCsv } from './saveCsv';

const EXPORT_TIMEOUT_MS = 2 * MINUTE_MS;

export function useStatementExport(status?: EarningStatus): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const input = { query: { status } };
      const bytes = await download(api.exportEarnings, input, { timeout: EXPORT_TIMEOUT_MS });
      await saveCsv(
        `bogosa-${status ?? 'all'}-earnings-${dayjs().format('YYYY-MM-DD')}.csv`,
        bytes,
      );
    },
  });
}
