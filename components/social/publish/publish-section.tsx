import type { Publication, SharedContent, SharedRecordType } from '@niblick/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getPublishStatus } from '@/components/social/publish/publish-status';
import { SharedContentView } from '@/components/social/shared-content-view';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { useIsOffline } from '@/lib/data/connectivity';
import { useHasUnsyncedChange, useSyncNow } from '@/lib/data/sync-status';
import { SHARED_RECORD_NOUNS } from '@/lib/format/social';

const SHARED_FIELDS: Record<SharedRecordType, string> = {
  round: 'Course, date, pars, strokes and putts',
  practice: 'Date, minutes, balls and notes',
};

const PRIVACY_NOTES: Record<SharedRecordType, string> = {
  round: 'Your tee time, clubs, packing list and issues always stay private.',
  practice: 'The cost and the issue you worked on always stay private.',
};

type PublishSectionProps = {
  record: Publication & { id: string };
  shared: SharedContent;
  /** Resolves once the change is committed on the device. */
  onPublishChange: (publish: boolean) => Promise<unknown>;
};

export function PublishSection({
  record,
  shared,
  onPublishChange,
}: PublishSectionProps): ReactElement {
  const isOffline = useIsOffline();
  const { data: hasUnsyncedChange = false } = useHasUnsyncedChange(record.id);
  const syncNow = useSyncNow();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const status = getPublishStatus(record, { isOffline, hasUnsyncedChange });
  const previewTitle =
    record.reviewStatus === 'approved' ? 'What others see' : 'What others will see';

  async function handlePublishChange(publish: boolean): Promise<void> {
    await onPublishChange(publish);
    // Switching off hides the record at once, without the sync loop's delay.
    await syncNow();
  }

  return (
    <View>
      <SectionHeader title="Sharing" />
      <SwitchRow
        label={`Publish this ${SHARED_RECORD_NOUNS[shared.type]}`}
        description={status === null ? 'Only you can see it.' : undefined}
        value={record.publish}
        onChange={(publish) => void handlePublishChange(publish)}
        divider={status === null}
      />
      <View aria-live="polite">{status && <Notice {...status} />}</View>
      <ListRow
        title={previewTitle}
        subtitle={SHARED_FIELDS[shared.type]}
        onPress={() => setIsPreviewOpen(true)}
      />
      <Sheet visible={isPreviewOpen} title={previewTitle} onClose={() => setIsPreviewOpen(false)}>
        <SharedContentView shared={shared} />
        <Notice icon="lock" message={PRIVACY_NOTES[shared.type]} />
        <Notice
          icon="message-circle"
          message="The message board is shared too, with any posts already on it."
        />
      </Sheet>
    </View>
  );
}
