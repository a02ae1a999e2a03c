import {
  CreateVenueDto,
  VENUE_LIMITS,
  type DuplicateVenueReply,
  type GeoPoint,
  type Venue,
  type VenueDetail,
} from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChipsField, FormScreen, TextField } from '../../components/form';
import { Button, Note, useGameOptions } from '../../components/ui';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useSaveVenue, useVenue } from '../../hooks/useVenues';
import { refusalWith } from '../../utils/failure';
import { HoursFields } from './HoursFields';
import { PinField } from './PinField';
import { TableFields } from './TableFields';
import { useVenueTypeOptions } from './useVenueTypeOptions';
import { checkValues, toInput, toValues } from './venueValues';

interface Props {
  /** The venue to edit, or what is already known of a new one. */
  venue: Partial<VenueDetail>;
  /** Where the map looks until there is a pin. */
  near?: GeoPoint;
  onSaved: (venue: VenueDetail) => void;
  /** Offers to take the venue that this one would duplicate, where otherwise it is opened. */
  onTakeExisting?: (venue: Venue) => void;
}

function ExistingVenueLink({ id, onTake }: { id: string; onTake: Props['onTakeExisting'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: existing, isFetching } = useVenue(id);
  const action =
    onTake && (existing || isFetching)
      ? { label: t('venues.form.useExisting'), busy: !existing, onPress: () => existing && onTake(existing) }
      : { label: t('venues.form.openExisting'), onPress: () => navigation.navigate('VenueDetail', { id }) };
  return <Button small variant="outline" {...action} />;
}

export function VenueForm({ venue, near, onSaved, onTakeExisting }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, sourceOsmId } = venue;
  const form = useDtoForm({
    dto: CreateVenueDto,
    defaults: toValues(venue),
    toInput: (values) => ({ ...toInput(values), sourceOsmId }),
    check: checkValues,
    submit: useSaveVenue(id).submit,
    onSaved,
  });
  const { control } = form;
  const duplicate = refusalWith<DuplicateVenueReply>('duplicate_venue', form.failure);
  return (
    <FormScreen
      title={t(id ? 'venues.detail.edit' : 'venues.add')}
      form={form}
      submit={{ label: t(id ? 'common.save' : 'venues.add') }}
      footer={duplicate && <ExistingVenueLink id={duplicate.existingVenueId} onTake={onTakeExisting} />}
    >
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('venues.form.name')}
        limit={VENUE_LIMITS.name.max}
      />
      <ChipsField
        control={control}
        name="type"
        label={t('venues.form.type')}
        options={useVenueTypeOptions()}
      />
      {id && !venue.canMove ? (
        <Note icon="lock-closed" text={t('venues.form.fixedPoint')}>
          <Button
            small
            writes
            variant="glass"
            label={t('venues.form.askToMove')}
            onPress={() => navigation.navigate('Report', { targetKind: 'venue', targetId: id })}
          />
        </Note>
      ) : (
        <PinField control={control} near={near} />
      )}
      <TextField
        control={control}
        name="address"
        kind="name"
        label={t('venues.form.address')}
        hint={t('common.optional')}
        limit={VENUE_LIMITS.address.max}
      />
      <ChipsField
        control={control}
        name="gameTypes"
        label={t('venues.form.games')}
        hint={t('common.optional')}
        options={useGameOptions()}
      />
      <TableFields control={control} />
      <HoursFields form={form} />
    </FormScreen>
  );
}
