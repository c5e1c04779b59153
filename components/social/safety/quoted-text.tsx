import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

/** The start of the post or message that a sheet acts on. */
export function QuotedText({ text }: { text: string }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.quote}>
      <AppText variant="detail" color="secondaryText" numberOfLines={2}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quote: { padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: colors.fill },
}));
