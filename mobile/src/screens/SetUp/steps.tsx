import { GAME_TYPES, PROFILE_LIMITS, SKILLS } from '@cuetown/contract';
import type { ComponentType } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField, TextField } from '../../components/form';
import { ProfilePhotoField } from '../../components/form/ProfilePhotoField';
import { HomeAreaField } from '../../components/location/HomeAreaField';
import { Ball, IconTile, Note, Stack } from '../../components/ui';
import { ChoiceCard } from '../../components/ui/ChoiceCard';
import type { Answers } from './useSetUpForm';

interface StepProps {
  control: Control<Answers>;
  onDone: () => void;
}

const SKILL_ICONS = {
  beginner: 'leaf',
  intermediate: 'trending-up',
  advanced: 'flame',
  pro: 'trophy',
} as const;

function NameStep({ control, onDone }: StepProps) {
  const { t } = useTranslation();
  const limits = PROFILE_LIMITS.displayName;
  return (
    <TextField
      autoFocus
      control={control}
      name="displayName"
      kind="name"
      label={t('location.setUp.displayName.label')}
      hint={t('location.setUp.displayName.hint', limits)}
      limit={limits.max}
      onSubmitEditing={onDone}
    />
  );
}

function PhotoStep({ control }: StepProps) {
  const displayName = useWatch({ control, name: 'displayName' });
  return (
    <Stack grow justify="center">
      <ProfilePhotoField control={control} name="photo" displayName={displayName} size={168} />
    </Stack>
  );
}

function GamesStep({ control }: StepProps) {
  const { t } = useTranslation();
  const { value: chosen, onChange } = useController({ control, name: 'gameTypes' }).field;
  return (
    <Stack>
      {GAME_TYPES.map((game) => (
        <ChoiceCard
          key={game}
          role="checkbox"
          label={t(`common.games.${game}`)}
          picture={<Ball game={game} size={34} />}
          selected={chosen.includes(game)}
          onPress={() => onChange(GAME_TYPES.filter((each) => chosen.includes(each) !== (each === game)))}
        />
      ))}
    </Stack>
  );
}

function SkillStep({ control }: StepProps) {
  const { t } = useTranslation();
  const { value: chosen, onChange } = useController({ control, name: 'skill' }).field;
  return (
    <Stack role="radiogroup" aria-label={t('location.setUp.skill.title')}>
      {SKILLS.map((skill) => (
        <ChoiceCard
          key={skill}
          role="radio"
          label={t(`common.skills.${skill}`)}
          note={t(`location.setUp.skill.${skill}`)}
          picture={<IconTile name={SKILL_ICONS[skill]} size={44} />}
          selected={chosen === skill}
          onPress={() => onChange(skill)}
        />
      ))}
    </Stack>
  );
}

function HomeStep({ control }: StepProps) {
  return <HomeAreaField asksAtOnce control={control} name="home" />;
}

function DiscoverableStep({ control }: StepProps) {
  const { t } = useTranslation();
  const isOn = useWatch({ control, name: 'discoverable' });
  return (
    <>
      <SwitchField
        control={control}
        name="discoverable"
        icon="eye"
        label={t('location.setUp.discoverable.label')}
        hint={t('location.setUp.discoverable.hint')}
      />
      <Note
        tone={isOn ? 'accent' : 'info'}
        icon={isOn ? 'people' : 'eye-off'}
        text={t(`location.setUp.discoverable.${isOn ? 'on' : 'off'}`)}
      />
    </>
  );
}

interface Step {
  asks: keyof Answers;
  Body: ComponentType<StepProps>;
  /** A list of cards can be longer than the screen, so its fault is pinned above the button. */
  pinsFault?: boolean;
}

export const STEPS: [Step, ...Step[]] = [
  { asks: 'displayName', Body: NameStep },
  { asks: 'photo', Body: PhotoStep },
  { asks: 'gameTypes', Body: GamesStep, pinsFault: true },
  { asks: 'skill', Body: SkillStep, pinsFault: true },
  { asks: 'home', Body: HomeStep },
  { asks: 'discoverable', Body: DiscoverableStep },
];
