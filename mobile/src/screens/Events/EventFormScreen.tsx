import {
  CreateEventDto,
  EditEventDto,
  EVENT_LIMITS,
  type BusinessSummary,
  type EventSummary,
  type VenueSummary,
} from '@cuetown/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, FormScreen, SwitchField, TextField } from '../../components/form';
import { VenueField } from '../../components/form/VenueField';
import { NotLoaded, Screen, Scroll } from '../../components/layout';
import { Note, useGameOptions } from '../../components/ui';
import { useDtoForm, type DtoForm } from '../../hooks/useDtoForm';
import { useCreateEvent, useEditEvent, useEvent } from '../../hooks/useEvents';
import { useMe } from '../../hooks/useProfile';
import type { ScreenProps } from '../../utils/routes';
import { toast } from '../../utils/toast';
import {
  getDefaultStartDate,
  getDefaultValues,
  toFormValues,
  toInstant,
  validateLocalTime,
  type EventFormValues,
} from './eventFormValues';
import { WhenFields } from './WhenFields';

const FAULTS = {
  shownAt: { startsAt: 'startTime', endsAt: 'endTime', venueId: 'venue' },
  check: (values: EventFormValues) => ({
    startTime: validateLocalTime(values, 'start'),
    endTime: validateLocalTime(values, 'end'),
  }),
} as const;

const toDetails = (values: EventFormValues, saved?: EventSummary) => ({
  ...values,
  venueId: values.venue?.id,
  startsAt: toInstant(values, 'start', saved),
  endsAt: toInstant(values, 'end', saved),
});

export function EventFormScreen({ route: { params } }: ScreenProps<'EventForm'>) {
  return params?.id ? <SavedEvent id={params.id} /> : <CreateForm {...params} />;
}

function CreateForm({ venue, business }: { venue?: VenueSummary; business?: BusinessSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: me } = useMe();
  const form = useDtoForm({
    ...FAULTS,
    dto: CreateEventDto,
    defaults: getDefaultValues(venue ?? null, me?.gameTypes[0] ?? ''),
    toInput: (values) => ({
      ...toDetails(values),
      businessId: business?.id,
      repeatWeeks: values.repeats ? values.repeatWeeks : undefined,
    }),
    submit: useCreateEvent().submit,
    onSaved({ id }) {
      toast.done(t('events.form.created'));
      navigation.dispatch(StackActions.replace('EventDetail', { id }));
    },
  });
  const { control, getFieldState, setValue } = form;
  const [repeats, selectedVenue] = useWatch({ control, name: ['repeats', 'venue'] });

  // The default start can be in the past in the time zone of `selectedVenue`, so recompute it unless it was edited.
  useEffect(() => {
    if (!getFieldState('startDate').isDirty && !getFieldState('startTime').isDirty)
      setValue('startDate', getDefaultStartDate(selectedVenue));
  }, [selectedVenue, getFieldState, setValue]);

  return (
    <FormScreen title={t('events.form.createTitle')} form={form} submit={{ label: t('events.create') }}>
      {business && (
        <Note tone="business" icon="storefront" text={t('events.form.asBusiness', { name: business.name })} />
      )}
      <Fields form={form}>
        <SwitchField
          control={control}
          name="repeats"
          icon="repeat"
          label={t('events.form.repeats')}
          hint={t('events.form.repeatsHint')}
        />
        {repeats && (
          <TextField
            control={control}
            name="repeatWeeks"
            kind="whole"
            label={t('events.form.repeatWeeks')}
            hint={t('events.form.repeatWeeksHint', { max: String(EVENT_LIMITS.repeatWeeks.max) })}
          />
        )}
      </Fields>
    </FormScreen>
  );
}

function SavedEvent({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useEvent(id);
  if (query.data) return <EditForm event={query.data} />;
  return (
    <Screen title={t('events.form.editTitle')}>
      <Scroll>
        <NotLoaded query={query} />
      </Scroll>
    </Screen>
  );
}

function EditForm({ event }: { event: EventSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useDtoForm({
    ...FAULTS,
    dto: EditEventDto,
    defaults: toFormValues(event),
    toInput: (values) => toDetails(values, event),
    submit: useEditEvent(event.id).submit,
    onSaved() {
      toast.done(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen title={t('events.form.editTitle')} form={form} submit={{ label: t('common.save') }}>
      <Note text={t(event.seriesId ? 'events.form.editDateNote' : 'events.form.editNote')} />
      <Fields form={form} />
    </FormScreen>
  );
}

/** `children` go under the dates. */
function Fields({ form, children }: { form: DtoForm<EventFormValues>; children?: ReactNode }) {
  const { t } = useTranslation();
  const { control } = form;
  const optional = (name: 'capacity' | 'entryNote' | 'description') => ({
    control,
    name,
    label: t(`events.form.${name}`),
    hint: t(`events.form.${name}Hint`),
  });
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('events.form.title')}
        placeholder={t('events.form.titleExample')}
        limit={EVENT_LIMITS.title.max}
      />
      <ChipsField control={control} name="gameType" label={t('common.game')} options={useGameOptions()} />
      <VenueField control={control} name="venue" label={t('events.form.venue')} />
      <WhenFields form={form} />
      {children}
      <TextField {...optional('capacity')} kind="whole" />
      <TextField {...optional('entryNote')} limit={EVENT_LIMITS.entryNote.max} />
      <TextField {...optional('description')} kind="prose" limit={EVENT_LIMITS.description.max} />
    </>
  );
}
