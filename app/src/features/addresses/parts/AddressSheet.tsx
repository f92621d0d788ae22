import { isSameAddress, type Address, type SavedAddress } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  Icon,
  IconButton,
  ListSkeleton,
  QueryView,
  Row,
  Sheet,
  Tag,
  Touchable,
} from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { useAddresses } from '../hooks/useAddresses';
import { messages } from '../messages';
import { AddressEditor } from './AddressEditor';
import { AddressText } from './AddressText';

interface AddressSheetProps {
  onClose: () => void;
  /** Given, the sheet is for choosing where something goes, and closes on a choice. */
  choice?: { current: Address; onPick: (saved: SavedAddress) => void };
}

/** The member's address book. */
export function AddressSheet({ onClose, choice }: AddressSheetProps): ReactElement {
  const text = useMessages(messages);
  const book = useAddresses();
  const [editing, setEditing] = useState<SavedAddress | 'new'>();
  const pick =
    choice &&
    ((saved: SavedAddress): void => {
      onClose();
      choice.onPick(saved);
    });

  if (editing) {
    return (
      <AddressEditor
        saved={editing === 'new' ? undefined : editing}
        onPick={pick}
        onClose={() => setEditing(undefined)}
      />
    );
  }
  return (
    <Sheet
      visible
      title={choice ? text.changeAddress : text.addresses}
      onClose={onClose}
      footer={
        <Button
          variant="outlined"
          icon="add"
          label={text.newAddress}
          onPress={() => setEditing('new')}
        />
      }
    >
      <QueryView query={book} skeleton={<ListSkeleton rows={2} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="location-outline"
              title={text.noAddresses}
              message={text.noAddressesHint}
            />
          ) : (
            items.map((saved) => (
              <AddressRow
                key={saved.id}
                saved={saved}
                isChosen={choice && isSameAddress(saved.address, choice.current)}
                onPress={() => (pick ?? setEditing)(saved)}
                onEdit={() => setEditing(saved)}
              />
            ))
          )
        }
      </QueryView>
    </Sheet>
  );
}

interface AddressRowProps {
  saved: SavedAddress;
  /** Given, the row is one of several to choose from. */
  isChosen: boolean | undefined;
  onPress: () => void;
  onEdit: () => void;
}

function AddressRow({ saved, isChosen, onPress, onEdit }: AddressRowProps): ReactElement {
  const text = useMessages(messages);
  const isChoice = isChosen !== undefined;
  return (
    <Row>
      <Touchable
        role={isChoice ? 'radio' : 'button'}
        aria-checked={isChosen}
        onPress={() => onPress()}
        style={styles.choice}
      >
        {isChoice && (
          <Icon
            name={isChosen ? 'radio-button-on' : 'radio-button-off'}
            size={22}
            tone={isChosen ? 'primary' : 'muted'}
          />
        )}
        <Column grow gap="xs">
          {saved.isDefault && <Tag tone="primary" label={text.default} />}
          <AddressText address={saved.address} selectable={false} />
        </Column>
      </Touchable>
      <IconButton
        icon="create-outline"
        size={20}
        tone="muted"
        label={text.edit(saved.address.recipient)}
        onPress={onEdit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
});
