import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v4';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FieldError } from '@/components/forms/field-frame';
import { TextField, WholeNumberField } from '@/components/forms/text-field';
import { useSubmit } from '@/components/forms/use-submit';
import { Text } from '@/components/text';
import { createTypedIntegerSchema } from '@/lib/typed-numbers';

import type { DevApi } from './dev-api';

/** The sample item Starlight Visor, which costs 100 until its price is set. */
const DEFAULT_ITEM_ID = '88000000001';

const priceFormSchema = z.object({
  itemId: z.string().trim().min(1),
  price: createTypedIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER }),
});

export function PriceSection({ devApi }: { devApi: DevApi }) {
  const form = useForm({
    resolver: zodResolver(priceFormSchema),
    defaultValues: { itemId: DEFAULT_ITEM_ID, price: '116' },
  });
  const { submit, isSubmitting, formError } = useSubmit({
    form,
    onSubmit: ({ itemId, price }) => devApi.setItemPrice(itemId, price),
  });

  return (
    <Card>
      <Text variant="subheading">Item price</Text>
      <TextField
        control={form.control}
        name="itemId"
        label="Item ID"
        hint={`${DEFAULT_ITEM_ID} is Starlight Visor`}
      />
      <WholeNumberField control={form.control} name="price" label="Price" />
      <Button label="Set price and refresh" size="small" isBusy={isSubmitting} onPress={submit} />
      {formError !== undefined && <FieldError message={formError} />}
    </Card>
  );
}
