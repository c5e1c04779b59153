import { zodResolver } from '@hookform/resolvers/zod';
import { practiceFormSchema } from '@niblick/domain';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-text-field';
import { Sheet } from '@/components/ui/sheet';

const COMMON_CURRENCIES = ['USD', 'GBP', 'EUR', 'CAD', 'AUD', 'NZD', 'JPY', 'KRW', 'SEK', 'ZAR'];

const currencyFormSchema = practiceFormSchema.pick({ currency: true });

type CurrencyProps = { currency: string; onChange: (currency: string) => void };

/** Shows `currency`, and opens a sheet that changes it. */
export function CurrencyButton({ currency, onChange }: CurrencyProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function handleChange(selectedCurrency: string): void {
    setIsSheetVisible(false);
    onChange(selectedCurrency);
  }

  return (
    <>
      <Button
        label={currency}
        aria-label={`Currency: ${currency}`}
        variant="text"
        trailingIcon="chevron-down"
        onPress={openSheet}
      />
      <Sheet visible={isSheetVisible} title="Currency" onClose={() => setIsSheetVisible(false)}>
        <CurrencyOptions currency={currency} onChange={handleChange} />
      </Sheet>
    </>
  );
}

function CurrencyOptions({ currency, onChange }: CurrencyProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(currencyFormSchema),
    defaultValues: { currency: COMMON_CURRENCIES.includes(currency) ? '' : currency },
  });
  const submitCurrency = handleSubmit((fields) => onChange(fields.currency));

  return (
    <>
      <ChipRow wrap>
        {COMMON_CURRENCIES.map((code) => (
          <Chip
            key={code}
            label={code}
            selected={code === currency}
            onPress={() => onChange(code)}
          />
        ))}
      </ChipRow>
      <FormTextField
        control={control}
        name="currency"
        label="Another currency"
        placeholder="e.g. CHF"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submitCurrency()}
        trailing={<Button label="Use" variant="text" onPress={submitCurrency} />}
      />
    </>
  );
}
