import { PROFILE_LIMITS, UpForGameDto } from '@cuetown/contract';
import { DateTime } from 'luxon';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, FormScreen, TextField, TimeField } from '../../components/form';
import { Button, Note, RowGroup, Stack, Text } from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useMe, useOfferGame, useWithdrawGame } from '../../hooks/useProfile';
import { describeUntil, getActiveOffer } from '../../utils/playerText';
import { toast } from '../../utils/toast';
import { DiscoverableRow } from './DiscoverableRow';

const HOURS = [1, 2, 4, 8];
const SET_TIME = 0;

/** Resolves `time` (HH:mm) to today, or to tomorrow if it has passed. */
function getNextOccurrence(time: string): DateTime {
  const today = DateTime.fromISO(time);
  return today > DateTime.now() ? today : today.plus({ days: 1 });
}

export function UpForGameScreen() {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const offer = me && getActiveOffer(me);
  const withdraw = useWithdrawGame();
  const closeScreen = useCloseScreen();
  const form = useDtoForm({
    dto: UpForGameDto,
    defaults: offer
      ? {
          hours: SET_TIME,
          time: DateTime.fromISO(offer.until).toFormat('HH:mm', { numberingSystem: 'latn' }),
          note: offer.note,
        }
      : { hours: 4, time: '', note: '' },
    toInput: ({ hours, time, note }) => ({
      note,
      until: (hours === SET_TIME ? getNextOccurrence(time) : DateTime.now().plus({ hours })).toISO(),
    }),
    check: ({ hours, time }) => ({ time: hours === SET_TIME && !time && t('profile.offer.chooseTime') }),
    submit: useOfferGame().submit,
    onSaved(_, savedOffer) {
      toast.done(t('profile.offer.saved', { until: describeUntil(savedOffer) }));
      closeScreen();
    },
  });
  const { control } = form;
  const durations = HOURS.map((count) => ({ value: count, label: t('profile.offer.hours', { count }) }));

  return (
    <FormScreen
      title={t('players.upForGame')}
      form={form}
      submit={{ label: t(offer ? 'common.save' : 'profile.offer.start'), icon: 'flash' }}
      footer={
        offer && (
          <Button
            writes
            variant="glass"
            label={t('profile.offer.stop')}
            busy={withdraw.isPending}
            onPress={() => withdraw.run(undefined, closeScreen)}
          />
        )
      }
    >
      <Text tone="muted">{t('profile.offer.lead')}</Text>
      {me && !me.discoverable && (
        <Stack>
          <Note tone="warning" text={t('profile.offer.hidden')} />
          <RowGroup>
            <DiscoverableRow me={me} />
          </RowGroup>
        </Stack>
      )}
      <ChipsField
        control={control}
        name="hours"
        label={t('profile.offer.howLong')}
        options={[...durations, { value: SET_TIME, label: t('profile.offer.untilTime') }]}
      />
      {useWatch({ control, name: 'hours' }) === SET_TIME && (
        <TimeField control={control} name="time" label={t('profile.offer.until')} />
      )}
      <TextField
        control={control}
        name="note"
        label={t('profile.offer.note')}
        hint={t('profile.offer.noteHint')}
        limit={PROFILE_LIMITS.upForGameNote.max}
      />
    </FormScreen>
  );
}
