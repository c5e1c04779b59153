import type { Sharing } from '@/lib/device/sharing';
import { showToast } from '@/lib/toast';

/** Copies text to the clipboard and downloads files. */
export const browserSharing: Sharing = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast('Copied, ready to paste');
  },

  async shareCsvFile({ fileName, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
