import { api, limits, MINUTE_MS, type ReadyRow, type ShippingPreview } from '@bogosa/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useState } from 'react';
import { refreshOrders } from '@/features/orders';
import { call, download } from '@/services/api';
import { pickFile, saveFile, XLSX_FILE } from '@/services/files';
import { haptics } from '@/services/haptics';

const SLOW = { timeout: MINUTE_MS };

/** A preview, as far as it has been carried out. */
export interface Shipping extends ShippingPreview {
  doneCount: number;
}

interface SheetShipping {
  progress: Shipping | undefined;
  startOver: () => void;
  exporting: UseMutationResult<void, Error, void>;
  /** Takes the carrier for rows that name none. */
  importing: UseMutationResult<void, Error, string>;
  /** Takes the rows on screen. After a failure, those that are left can be sent again. */
  shipping: UseMutationResult<void, Error, ReadyRow[]>;
}

export function useSheetShipping(): SheetShipping {
  const [progress, setProgress] = useState<Shipping>();

  const shipBatch = async (batch: ReadyRow[]): Promise<void> => {
    const { refused } = await call(api.shipOrders, { body: { parcels: batch } }, SLOW);
    const problems = batch.flatMap(({ row, number, orderId }) =>
      refused
        .filter((refusal) => refusal.orderId === orderId)
        .map(({ code, message }) => ({ row, number, code, message })),
    );
    // A double tap sends a batch twice, and only its first answer counts.
    setProgress((before) =>
      !before || before.ready[0] !== batch[0]
        ? before
        : {
            ...before,
            ready: before.ready.slice(batch.length),
            problems: [...before.problems, ...problems],
            doneCount: before.doneCount + batch.length - problems.length,
          },
    );
  };

  return {
    progress,
    startOver: () => setProgress(undefined),
    exporting: useMutation({
      mutationFn: async () => {
        const bytes = await download(api.exportToShip, {}, SLOW);
        await saveFile(
          `bogosa-to-ship-${dayjs().format('YYYY-MM-DD-HHmm')}.xlsx`,
          bytes,
          XLSX_FILE,
        );
      },
    }),
    importing: useMutation({
      meta: { inlineError: true },
      mutationFn: async (carrier) => {
        const bytes = await pickFile(XLSX_FILE);
        if (!bytes) return;
        const preview = await call(api.previewShipping, { body: bytes, query: { carrier } }, SLOW);
        setProgress({ ...preview, doneCount: 0 });
      },
    }),
    shipping: useMutation({
      mutationFn: async (ready) => {
        const { batch } = limits.shippingSheet;
        for (let start = 0; start < ready.length; start += batch)
          await shipBatch(ready.slice(start, start + batch));
      },
      onSuccess: haptics.success,
      onSettled: () => void refreshOrders(),
    }),
  };
}
