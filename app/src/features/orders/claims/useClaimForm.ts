import {
  api,
  type BodyOf,
  type ClaimReason,
  limits,
  noteField,
  type Order,
  type OrderLine,
  totalKrw,
} from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import * as yup from 'yup';
import { toast, useDiscardGuard, useFormSave } from '@/components';
import { type Photos, usePhotos } from '@/components/PhotoRail';
import { useMessages } from '@/context';
import { call, errorMessage, isRefusal } from '@/services/api';
import { haptics } from '@/services/haptics';
import { refreshOrders } from '../orderCache';
import { claimMessages } from './messages';

const noteSchema = yup.object({ note: noteField.defined() });

export interface ClaimForm {
  /** Each line that can be claimed on, with the units chosen. */
  choices: { line: OrderLine; qty: number; choose: (qty: number) => void }[];
  amountKrw: number;
  reason: ClaimReason | undefined;
  setReason: (reason: ClaimReason) => void;
  control: Control<{ note: string }>;
  photos: Photos;
  problem: string | undefined;
  submit: () => void;
  isSaving: boolean;
}

export function useClaimForm(order: Order, leave: () => void): ClaimForm {
  const text = useMessages(claimMessages);
  const [chosen, setChosen] = useState<Record<number, number>>({});
  const [reason, setReason] = useState<ClaimReason>();
  const [hasTried, setHasTried] = useState(false);
  const [failure, setFailure] = useState<string>();
  // A request takes its units off the order, so the form keeps them until it knows how that went.
  const [linesSent, setLinesSent] = useState<OrderLine[]>();
  const lines = linesSent ?? order.items;
  const photos = usePhotos(limits.claim.photos);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(noteSchema),
    defaultValues: { note: '' },
  });
  const release = useDiscardGuard(formState.isDirty || photos.isChanged);

  // With one line there is little to choose, so it starts at one unit.
  const firstQty = lines.length === 1 ? 1 : 0;
  const choices = lines
    .map((line, place) => ({
      line,
      qty: Math.min(chosen[place] ?? firstQty, line.claimableQty),
      choose: (qty: number) => setChosen({ ...chosen, [place]: qty }),
    }))
    .filter(({ line }) => line.claimableQty > 0);
  const wanted = choices.filter(({ qty }) => qty > 0).map(({ line, qty }) => ({ ...line, qty }));

  const finish = (news: string): void => {
    toast.success(news);
    release();
    leave();
  };
  const { save, isSaving } = useFormSave({
    send: ({
      values: body,
      idempotencyKey,
    }: {
      values: BodyOf<typeof api.openClaim>;
      idempotencyKey: string;
    }) =>
      call(api.openClaim, { params: { id: order.id }, body, idempotencyKey }).finally(
        () => void refreshOrders(),
      ),
    onSaved: () => finish(text.sent),
    onError: (error) => {
      if (isRefusal(error)) setLinesSent(undefined);
      // The form was edited after a try whose reply was lost.
      if (isRefusal(error) && error.code === 'idempotency_key_reused') finish(text.sentEarlier);
      else setFailure(errorMessage(error));
    },
  });

  const unfinished =
    (wanted.length === 0 && text.chooseUnits) ||
    (!reason && text.chooseReason) ||
    photos.unfinished;
  return {
    choices,
    amountKrw: totalKrw(wanted),
    reason,
    setReason,
    control,
    photos,
    problem: (hasTried && unfinished) || failure,
    submit: handleSubmit(({ note }) => {
      setHasTried(true);
      setFailure(undefined);
      if (unfinished || !reason || !photos.imageIds) return haptics.error();
      const items = wanted.map(({ productId, option, qty }) => ({ productId, option, qty }));
      setLinesSent(lines);
      save({ reason, items, note, photoIds: photos.imageIds });
    }, haptics.error),
    isSaving,
  };
}
