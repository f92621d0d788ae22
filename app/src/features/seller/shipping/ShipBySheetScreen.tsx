import { limits, type ReadyRow, type RowProblem } from '@bogosa/contract';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  Icon,
  Notice,
  ProgressBar,
  Row,
  Screen,
  SectionTitle,
  Text,
} from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { CarrierChips, useWorkload } from '@/features/orders';
import { errorMessage } from '@/services/api';
import { useOnline } from '@/services/online';
import { shippingMessages } from './messages';
import { type Shipping, useSheetShipping } from './useSheetShipping';

function Outcome({ progress }: { progress: Shipping }): ReactElement {
  const text = useMessages(shippingMessages);
  const { ready, problems, doneCount, shippedCount, blankCount } = progress;
  const ifAny = (count: number, say: (count: number) => string): string | undefined =>
    count > 0 ? say(count) : undefined;
  return (
    <Card aria-live="polite">
      <SectionTitle title={text.preview} />
      <Notice tone="primary" message={ifAny(doneCount, text.shipped)} />
      {(ready.length > 0 || doneCount === 0) && (
        <Text variant="strong">{text.ready(ready.length)}</Text>
      )}
      <Notice tone="warning" message={ifAny(problems.length, text.heldBack)} />
      <Notice message={ifAny(shippedCount, text.shippedBefore)} />
      <Notice message={ifAny(blankCount, text.blank)} />
    </Card>
  );
}

function SheetRow({ row }: { row: ReadyRow | RowProblem }): ReactElement {
  const text = useMessages(shippingMessages);
  const isProblem = 'message' in row;
  return (
    <Row align="flex-start">
      <Icon
        name={isProblem ? 'warning' : 'cube-outline'}
        tone={isProblem ? 'warning' : 'primary'}
      />
      <Column grow gap="none">
        <Text variant="label">{text.row(row.row, row.number)}</Text>
        <Text variant="secondary" tone="muted">
          {isProblem ? row.message : `${row.carrier} ${row.trackingNo}`}
        </Text>
      </Column>
    </Row>
  );
}

export function ShipBySheetScreen(): ReactElement {
  const text = useMessages(shippingMessages);
  const { data: workload } = useWorkload();
  const { progress, exporting, importing, shipping, startOver } = useSheetShipping();
  const [chosenCarrier, setCarrier] = useState<string>();
  const carrier = chosenCarrier ?? workload?.lastCarrier ?? '';
  const isIdle = useOnline() && !shipping.isPending;
  const { ready = [], problems = [], doneCount = 0 } = progress ?? {};
  const maxRows = limits.shippingSheet.rows;

  const steps = (
    <Column gap="lg">
      <Card>
        <SectionTitle title={text.exportStep} />
        {workload && (
          <Text variant="secondary" tone="muted">
            {[
              text.exportHint(workload.toShip),
              workload.toShip > maxRows && text.exportLimit(maxRows),
            ]
              .filter(Boolean)
              .join(' ')}
          </Text>
        )}
        <Button
          variant="outlined"
          icon="download-outline"
          label={text.export}
          disabled={!isIdle}
          loading={exporting.isPending}
          onPress={() => exporting.mutate()}
        />
      </Card>
      <Card>
        <SectionTitle title={text.importStep} />
        <Text variant="secondary" tone="muted">
          {text.importHint}
        </Text>
        <Column gap="xs">
          <Text variant="label">{text.usualCarrier}</Text>
          <CarrierChips value={carrier} onChange={setCarrier} />
        </Column>
        <Notice tone="danger" message={importing.error && errorMessage(importing.error)} />
        <Button
          icon="cloud-upload-outline"
          label={text.import}
          disabled={!isIdle}
          loading={importing.isPending}
          onPress={() => importing.mutate(carrier)}
        />
      </Card>
    </Column>
  );

  return (
    <Screen
      title={text.title}
      scroll={false}
      footer={
        progress && (
          <>
            {shipping.isPending && (
              <ProgressBar
                label={text.shipping}
                value={doneCount / (doneCount + ready.length || 1)}
              />
            )}
            {ready.length > 0 && (
              <Button
                label={text.ship(ready.length)}
                disabled={!isIdle}
                loading={shipping.isPending}
                onPress={() => shipping.mutate(ready)}
              />
            )}
            <Button
              variant="plain"
              label={text.startOver}
              disabled={shipping.isPending}
              onPress={startOver}
            />
          </>
        )
      }
    >
      <FlatList
        tabIndex={0}
        data={[...problems, ...ready]}
        keyExtractor={({ row }) => String(row)}
        renderItem={({ item }) => <SheetRow row={item} />}
        ListHeaderComponent={progress ? <Outcome progress={progress} /> : steps}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: space.lg, gap: space.md } });
