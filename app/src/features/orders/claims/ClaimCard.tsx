import {
  api,
  type Claim,
  type ClaimStatus,
  describeUnits,
  formatPhone,
  formatWon,
  isUndecided,
  type Order,
} from '@bogosa/contract';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Divider,
  Picture,
  QueryView,
  Row,
  Sheet,
  Tag,
  Text,
  Touchable,
} from '@/components';
import type { Tone } from '@/constants';
import { useFormats, useMessages } from '@/context';
import { useApiQuery } from '@/services/api';
import { useMe } from '@/services/session';
import { messages } from '../messages';
import { CopyButton } from '../parts/CopyButton';
import { SellerAnswers, WithdrawButton } from './ClaimActions';
import { claimMessages } from './messages';

const TONES: Record<ClaimStatus, Tone> = {
  open: 'warning',
  disputed: 'warning',
  refunded: 'primary',
  rejected: 'danger',
  withdrawn: 'muted',
};

export function ClaimTag({ claim: { status } }: { claim: Claim }): ReactElement {
  return (
    <Tag label={useMessages(claimMessages).status[status]} tone={TONES[status]} icon="arrow-undo" />
  );
}

function Words({ writer, words }: { writer: string; words: string | null }): ReactElement | null {
  if (!words) return null;
  return (
    <Column gap="none">
      <Text variant="caption" tone="muted">
        {writer}
      </Text>
      <Text selectable variant="secondary">
        {words}
      </Text>
    </Column>
  );
}

/** Their addresses are signed and expire, so they are read when shown and never kept. */
function ClaimPhotos({ claim: { id, photoCount } }: { claim: Claim }): ReactElement {
  const text = useMessages(claimMessages);
  const urls = useApiQuery(api.getClaim, { params: { id } }).data?.photoUrls ?? [];
  const [enlarged, setEnlarged] = useState<number>();
  return (
    <Row wrap>
      {Array.from({ length: photoCount }, (_, place) => (
        <Touchable
          key={place}
          aria-label={text.photo(place + 1)}
          disabled={!urls[place]}
          onPress={() => setEnlarged(place)}
        >
          <Picture uri={urls[place]} size={56} />
        </Touchable>
      ))}
      {enlarged !== undefined && (
        <Sheet
          visible
          scroll={false}
          title={text.photo(enlarged + 1)}
          onClose={() => setEnlarged(undefined)}
        >
          <Picture
            uri={urls[enlarged]}
            label={text.photo(enlarged + 1)}
            fit="contain"
            style={styles.enlarged}
          />
        </Sheet>
      )}
    </Row>
  );
}

function ReturnAddress({ order }: { order: Order }): ReactElement {
  const text = useMessages(claimMessages);
  const { copyAddress } = useMessages(messages);
  const query = useApiQuery(api.getReturnAddress, { params: { id: order.id } }, { persist: true });
  return (
    <QueryView query={query}>
      {({ returnTo }) => {
        if (!returnTo) return <Text variant="secondary">{text.askWhereToSend}</Text>;
        const lines = `${returnTo.name} · ${formatPhone(returnTo.phone)}\n${returnTo.address}`;
        return (
          <Row>
            <Column grow gap="xs">
              <Words writer={text.sendBackTo} words={lines} />
              <Text variant="caption" tone="muted">
                {text.sendBackHint(order.number)}
              </Text>
            </Column>
            <CopyButton label={copyAddress} value={lines} />
          </Row>
        );
      }}
    </QueryView>
  );
}

function NextSteps({ order, claim }: { order: Order; claim: Claim }): ReactElement {
  const text = useMessages(claimMessages);
  const formats = useFormats();
  const { id: myId } = useMe();
  return (
    <>
      <Text variant="secondary" tone="muted">
        {claim.answerBy ? text.answerBy(formats.dateTime(claim.answerBy)) : text.operatorDecides}
      </Text>
      {myId === order.sellerId && <SellerAnswers claim={claim} />}
      {myId === order.buyerId && <WithdrawButton order={order} claim={claim} />}
    </>
  );
}

export function ClaimCard({ order, claim }: { order: Order; claim: Claim }): ReactElement {
  const text = useMessages(claimMessages);
  const { status, reason, amountKrw, dueKrw } = claim;
  // A seller may refund before the goods are back.
  const goodsGoBack = reason !== 'not_received' && (isUndecided(claim) || status === 'refunded');
  const showsAddress = useMe().id === order.buyerId && goodsGoBack;
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text role="heading" variant="strong">
          {text.title}
        </Text>
        <ClaimTag claim={claim} />
      </Row>
      <Column gap="xs">
        <Row wrap justify="space-between">
          <Text variant="label">{text.reasons[reason]}</Text>
          <Text weight="800">{formatWon(amountKrw)}</Text>
        </Row>
        <Text variant="secondary" tone="muted">
          {claim.items.map(describeUnits).join('\n')}
        </Text>
        {isUndecided(claim) && dueKrw < amountKrw && (
          <Text variant="label">{text.stillDue(formatWon(dueKrw))}</Text>
        )}
      </Column>
      <Words writer={text.writers.buyer} words={claim.note} />
      {claim.photoCount > 0 && <ClaimPhotos claim={claim} />}
      <Words writer={text.writers.seller} words={claim.sellerNote} />
      <Words writer={text.writers.operator} words={claim.operatorNote} />
      {(showsAddress || isUndecided(claim)) && <Divider />}
      {showsAddress && <ReturnAddress order={order} />}
      {isUndecided(claim) && <NextSteps order={order} claim={claim} />}
    </Card>
  );
}

const styles = StyleSheet.create({ enlarged: { flex: 1 } });
