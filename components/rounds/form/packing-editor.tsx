import { addPackItems, type PackItem, packingSchema } from '@niblick/domain';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';

type PackingEditorProps = { items: PackItem[]; onChange: (items: PackItem[]) => void };

/** A summary row that opens a sheet for adding and removing packing items. */
export function PackingEditor({ items, onChange }: PackingEditorProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [inputText, setInputText] = useState('');
  const [error, setError] = useState<string>();

  /** Returns false, and shows why, when `inputText` adds nothing to the list. */
  function addItems(): boolean {
    const newItems = addPackItems(items, inputText);
    if (newItems.length === items.length) {
      setError(inputText.trim() === '' ? 'Name the item' : 'That’s already on the list');
      return false;
    }
    const result = packingSchema.safeParse(newItems);
    if (!result.success) {
      setError(result.error.issues[0]?.message);
      return false;
    }
    onChange(result.data);
    setInputText('');
    return true;
  }

  function handleTextChange(text: string): void {
    setInputText(text);
    setError(undefined);
  }

  function handleDone(): void {
    if (inputText.trim() === '' || addItems()) setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        title="Packing list"
        subtitle={items.map((item) => item.label).join(', ') || 'Nothing to pack'}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet visible={isSheetVisible} title="Packing list" onClose={() => setIsSheetVisible(false)}>
        <ChipRow wrap>
          {items.map((item, index) => (
            <Chip
              key={index}
              role="button"
              icon="x"
              label={item.label}
              aria-label={`Remove ${item.label}`}
              onPress={() => onChange(items.filter((otherItem) => otherItem !== item))}
            />
          ))}
        </ChipRow>
        <TextField
          label="New item"
          placeholder="e.g. Towel, sunscreen"
          value={inputText}
          error={error}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={handleTextChange}
          onSubmitEditing={addItems}
          trailing={<Button label="Add" variant="text" onPress={addItems} />}
        />
        <Button label="Done" onPress={handleDone} />
      </Sheet>
    </>
  );
}
