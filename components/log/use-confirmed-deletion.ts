import { useApplyEdit } from '@/lib/data/use-apply-edit';
import type { RecordEdit } from '@/lib/db/record-store';
import { useDeviceServices } from '@/lib/device/device-services';
import { useStackNavigation } from '@/lib/navigation/routes';

type DeletionRequest = { title: string; message: string; edit: RecordEdit };

/** Returns a function that asks for confirmation, then leaves the record's screen and deletes it. */
export function useConfirmedDeletion(): (request: DeletionRequest) => Promise<void> {
  const navigation = useStackNavigation();
  const { dialogs } = useDeviceServices();
  const applyEdit = useApplyEdit();

  return async ({ title, message, edit }) => {
    if (await dialogs.confirm({ title, message, confirmLabel: 'Delete', isDestructive: true })) {
      // Leaving first keeps "no longer available" from showing during the transition.
      navigation.goBack();
      await applyEdit(edit);
    }
  };
}
