import { LogPracticeDto, PRACTICE_LIMITS } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { ChipsField, DateField, FieldRow, FormScreen, TextField } from '../../components/form';
import { useGameOptions } from '../../components/ui';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useSavePractice } from '../../hooks/usePractice';
import { useMe } from '../../hooks/useProfile';
import type { ScreenProps } from '../../utils/routes';
import { today } from '../../utils/weeks';

export function PracticeFormScreen({ navigation, route }: ScreenProps<'PracticeForm'>) {
  const { t } = useTranslation();
  const session = route.params?.session;
  const usualGame = useMe().data?.gameTypes[0];
  const form = useDtoForm({
    dto: LogPracticeDto,
    defaults: {
      date: session?.date ?? today(),
      gameType: session?.gameType ?? usualGame ?? '',
      minutes: String(session?.minutes ?? ''),
      drillNote: session?.drillNote ?? '',
      potted: String(session?.potted ?? ''),
      attempts: String(session?.attempts ?? ''),
    },
    submit: useSavePractice(session?.id).submit,
    onSaved: () => navigation.goBack(),
  });
  const { control } = form;
  return (
    <FormScreen
      title={t(session ? 'practice.edit' : 'practice.log')}
      form={form}
      submit={{ label: t('common.save') }}
    >
      <DateField control={control} name="date" label={t('practice.form.date')} latest={today()} />
      <TextField control={control} name="minutes" kind="whole" label={t('practice.form.minutes')} />
      <ChipsField control={control} name="gameType" label={t('common.game')} options={useGameOptions()} />
      <FieldRow>
        {(['potted', 'attempts'] as const).map((name) => (
          <TextField
            key={name}
            control={control}
            name={name}
            kind="whole"
            label={t(`practice.form.${name}`)}
            hint={t('common.optional')}
          />
        ))}
      </FieldRow>
      <TextField
        control={control}
        name="drillNote"
        kind="prose"
        label={t('practice.form.drillNote')}
        hint={t('common.optional')}
        placeholder={t('practice.form.drillExample')}
        limit={PRACTICE_LIMITS.drillNote.max}
      />
    </FormScreen>
  );
}
