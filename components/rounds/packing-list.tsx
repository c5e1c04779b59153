import { type PackItem, setPackItemDone } from '@niblick/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Checkbox } from '@/components/ui/checkbox';
import { SectionHeader } from '@/components/ui/section-header';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import type { EditRound } from '@/lib/data/editable-round';

type PackingListProps = { items: PackItem[]; editRound: EditRound };

/** The Packing section, with its header. Renders nothing for an empty list. */
export const PackingList = memo(function PackingList({
  items,
  editRound,
}: PackingListProps): ReactElement | null {
  const isSingleColumn = useWindowDimensions().fontScale > MAX_FONT_SCALE.compact;
  if (items.length === 0) return null;
  const doneCount = items.filter((item) => item.done).length;

  return (
    <View>
      <SectionHeader
        title="Packing"
        detail={doneCount === items.length ? 'All packed' : `${doneCount} of ${items.length}`}
      />
      <View style={styles.grid}>
        {items.map((item, index) => (
          <Checkbox
            key={index}
            label={item.label}
            checked={item.done}
            onChange={(done) =>
              void editRound((round, now) => setPackItemDone(round, index, done, now))
            }
            style={[styles.item, isSingleColumn && styles.fullWidth]}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: SPACING.xs },
  item: { width: '50%', paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
  fullWidth: { width: '100%' },
});
