import { setStringAsync } from 'expo-clipboard';

import type { SheetAction } from '@/components/ui/action-sheet';
import { showToast } from '@/lib/toast';

export function createCopyAction(text: string): SheetAction {
  async function copyText(): Promise<void> {
    await setStringAsync(text);
    showToast('Copied', { tone: 'success' });
  }
  return { label: 'Copy text', icon: 'copy', onPress: () => void copyText() };
}
