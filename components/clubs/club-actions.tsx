import type { Club } from '@niblick/domain';
import type { ReactElement } from 'react';

import { useConfirmedDeletion } from '@/components/log/use-confirmed-deletion';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useApplyEdit } from '@/lib/data/use-apply-edit';
import { deleteClub, updateClub } from '@/lib/db/club-edits';

export function ClubActions({ club, canDelete }: { club: Club; canDelete: boolean }): ReactElement {
  const applyEdit = useApplyEdit();
  const confirmDeletion = useConfirmedDeletion();

  function handleDelete(): void {
    void confirmDeletion({
      title: 'Delete this club?',
      message: `${club.name} will be removed from your clubs.`,
      edit: deleteClub(club.id),
    });
  }

  return (
    <ButtonRow>
      {canDelete && <Button label="Delete" variant="destructive" onPress={handleDelete} />}
      <Button
        label={club.active ? 'Retire club' : 'Put back in the bag'}
        variant="secondary"
        onPress={() => applyEdit(updateClub(club.id, { active: !club.active }))}
      />
    </ButtonRow>
  );
}
