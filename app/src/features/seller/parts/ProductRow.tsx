import { api, type Product } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  confirm,
  IconButton,
  Picture,
  Tag,
  Text,
  toast,
  Touchable,
} from '@/components';
import { space } from '@/constants';
import { commonMessages, useFormats, useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { useApiMutation } from '@/services/api';
import { messages } from '../messages';

export function ProductRow({ product }: { product: Product }): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const formats = useFormats();
  const navigation = useAppNavigation();
  const { id, title, status, stock } = product;
  const stockLabels = {
    active: text.inStock(formats.number(stock)),
    soldout: common.soldOut,
    hidden: text.hidden,
  };

  const deleting = useApiMutation(api.deleteProduct, {
    invalidates: [api.listProducts, api.getProduct],
    onSuccess: () => toast.success(text.deleted),
  });
  const askToDelete = async (): Promise<void> => {
    const question = {
      title: text.deleteTitle,
      message: text.deleteMessage(title),
      confirmLabel: common.delete,
      destructive: true,
    };
    if (await confirm(question)) deleting.mutate({ params: { id } });
  };

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.push('Product', { id })} style={styles.summary}>
        <Picture uri={product.imageUrl} size={72} />
        <Column grow gap="xs">
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text weight="800" tone="price">
            {formats.price(product)}
          </Text>
          <Tag label={stockLabels[status]} tone={status === 'active' ? 'muted' : 'danger'} />
        </Column>
      </Touchable>
      <Column gap="none">
        {status !== 'hidden' && (
          <IconButton
            icon="create-outline"
            size={20}
            label={text.editNamed(title)}
            onPress={() => navigation.push('ProductForm', { id })}
          />
        )}
        <IconButton
          icon="trash-outline"
          size={20}
          tone="danger"
          label={text.deleteNamed(title)}
          disabled={deleting.isPending}
          onPress={askToDelete}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: space.md,
    paddingRight: space.xs,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
