import { MINUTE_MS } from '@bogosa/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components';
import { useMessages } from '@/context';
import { CSV_FILE, saveFile } from '@/services/files';
import { statementMessages } from './messages';

const EXPORT_TIMEOUT_MS = 2 * MINUTE_MS;

interface ExportButtonProps {
  name: string;
  disabled?: boolean;
  load: (options: { timeout: number }) => Promise<ArrayBuffer>;
}

export function ExportButton({ name, disabled, load }: ExportButtonProps): ReactElement {
  const text = useMessages(statementMessages);
  const exporting = useMutation({
    mutationFn: async () =>
      saveFile(`bogosa-${name}.csv`, await load({ timeout: EXPORT_TIMEOUT_MS }), CSV_FILE),
  });
  return (
    <Button
      compact
      variant="outlined"
      icon="download-outline"
      label={text.exportCsv}
      disabled={disabled}
      loading={exporting.isPending}
      onPress={() => exporting.mutate()}
    />
  );
}
