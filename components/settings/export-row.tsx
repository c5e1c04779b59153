import { RECORD_TYPES, toCalendarDate, type RecordType } from '@niblick/domain';
import { useState, type ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/action-sheet';
import { ListRow } from '@/components/ui/list-row';
import { useExportRecords } from '@/lib/data/export';
import { useDeviceServices } from '@/lib/device/device-services';
import { showToast } from '@/lib/toast';

const EXPORT_OPTIONS: Record<RecordType, { label: string; description: string }> = {
  round: { label: 'Rounds', description: 'One row for every hole' },
  practice: { label: 'Practice', description: 'Minutes, balls, cost and notes' },
  club: { label: 'Clubs', description: 'Your bag, with retired clubs' },
  issue: { label: 'Issues', description: 'Found, in practice and overcome' },
};

export function ExportRow({ title }: { title: string }): ReactElement {
  const { sharing } = useDeviceServices();
  const exportRecords = useExportRecords();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function shareExport(recordType: RecordType): Promise<void> {
    const subject = EXPORT_OPTIONS[recordType].label.toLowerCase();
    try {
      const { recordCount, csv } = await exportRecords(recordType);
      if (recordCount === 0) {
        showToast(`No ${subject} to export yet`);
        return;
      }
      const fileName = `niblick-${subject}-${toCalendarDate(new Date())}.csv`;
      await sharing.shareCsvFile({ fileName, content: csv });
    } catch {
      showToast(`We couldn’t export your ${subject}. Please try again.`, { tone: 'error' });
    }
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle="Files that open in any spreadsheet"
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        visible={isSheetOpen}
        title="Export your log"
        actions={RECORD_TYPES.map((recordType) => ({
          ...EXPORT_OPTIONS[recordType],
          icon: 'share',
          onPress: () => void shareExport(recordType),
        }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
