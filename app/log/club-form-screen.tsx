import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Club,
  CLUB_TYPES,
  clubFormSchema,
  type ClubType,
  inferClubType,
} from '@niblick/domain';
import { type ReactElement, useRef } from 'react';
import { useForm } from 'react-hook-form';

import { ClubMedallion } from '@/components/clubs/club-artwork';
import { ClubLimitNotice } from '@/components/clubs/club-limit-notice';
import { RecordFormScreen } from '@/components/log/record-form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { FormTileField } from '@/components/ui/form-tile-field';
import { RecordFallbackScreen } from '@/components/ui/query-fallback';
import { useClub, useClubs } from '@/lib/data/clubs';
import { addClub, updateClub } from '@/lib/db/club-edits';
import { CLUB_TYPE_LABELS } from '@/lib/format/club';
import type { StackScreenProps } from '@/lib/navigation/routes';

const DEFAULT_TYPE: ClubType = 'iron';

const TYPE_OPTIONS = CLUB_TYPES.map((type) => ({
  value: type,
  label: CLUB_TYPE_LABELS[type],
  illustration: <ClubMedallion type={type} />,
}));

export function ClubFormScreen({ route }: StackScreenProps<'ClubForm'>): ReactElement {
  const { clubId = null } = route.params;
  const club = useClub(clubId);

  if (clubId !== null && !club.data) {
    return <RecordFallbackScreen title="Edit club" subject="club" queries={[club]} />;
  }
  return <ClubForm club={club.data ?? null} />;
}

/** `club` is null for a new club. */
function ClubForm({ club }: { club: Club | null }): ReactElement {
  const activeClubCount = useClubs().data?.filter(({ active }) => active).length ?? 0;
  const form = useForm({
    resolver: zodResolver(clubFormSchema),
    defaultValues: {
      name: club?.name ?? '',
      type: club?.type ?? DEFAULT_TYPE,
      loft: String(club?.loft ?? ''),
    },
  });

  const inferredTypeRef = useRef(DEFAULT_TYPE);

  /** The type follows the name until the user picks another one. */
  function selectTypeFromName(name: string): void {
    if (form.getValues('type') !== inferredTypeRef.current) return;
    inferredTypeRef.current = inferClubType(name) ?? DEFAULT_TYPE;
    form.setValue('type', inferredTypeRef.current);
  }

  return (
    <RecordFormScreen
      title={club === null ? 'Add a club' : 'Edit club'}
      submitLabel="Save club"
      form={form}
      createEdit={(fields, newId) =>
        club === null ? addClub(newId, fields) : updateClub(club.id, fields)
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="e.g. 7 iron"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={club === null ? selectTypeFromName : undefined}
      />
      <FormTileField control={form.control} name="type" label="Type" options={TYPE_OPTIONS} />
      <FormTextField
        control={form.control}
        name="loft"
        label="Loft in degrees"
        placeholder="Optional"
        inputMode="decimal"
      />
      {club === null && <ClubLimitNotice activeClubCount={activeClubCount + 1} />}
    </RecordFormScreen>
  );
}
