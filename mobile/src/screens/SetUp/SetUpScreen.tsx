import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { Screen, Scroll, Toolbar } from '../../components/layout';
import { Button, Note, ProgressBar, Stack, Text } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { signOut } from '../../hooks/useAuth';
import { useSkipCompletedSetUp } from '../../hooks/useProfile';
import { AccountMenuButton } from '../OwnData/AccountMenuButton';
import { STEPS } from './steps';
import { useSetUpForm } from './useSetUpForm';

function useAndroidBack(goBack: () => void) {
  const isFocused = useIsFocused();
  const onPress = useEffectEvent(() => {
    if (isFocused) goBack();
    return isFocused;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => onPress());
    return () => listener.remove();
  }, []);
}

export function SetUpScreen() {
  const { t } = useTranslation();
  const form = useSetUpForm();
  const [index, setIndex] = useState(0);
  const { asks, Body, pinsFault } = STEPS[index] ?? STEPS[0];
  const isLast = index === STEPS.length - 1;
  const question = t(`location.setUp.${asks}.title`);
  const { errors } = form.formState;
  const fault = pinsFault ? errors[asks]?.message : isLast && form.generalFault;

  // The server can refuse the answer to an earlier step.
  const refused = STEPS.slice(0, index).findIndex((step) => errors[step.asks]);
  if (refused >= 0) setIndex(refused);

  const goOn = () => {
    if (isLast) form.save();
    else void form.trigger(asks, { shouldFocus: true }).then((isValid) => isValid && setIndex(index + 1));
  };
  const goBack = () => {
    if (index === 0) void signOut();
    else if (!form.isSaving) setIndex(index - 1);
  };
  useSkipCompletedSetUp();
  useAndroidBack(goBack);
  useAnnouncement(question);
  useAnnouncement(errors[asks]?.message ?? form.generalFault);

  return (
    <Screen
      title={t('location.setUp.step', { step: index + 1, steps: STEPS.length })}
      onBack={goBack}
      action={<AccountMenuButton />}
      footer={
        <>
          {!!fault && <Note tone="danger" text={fault} />}
          <Button
            label={t(isLast ? 'location.setUp.finish' : 'common.continue')}
            writes={isLast}
            busy={form.isSaving}
            onPress={goOn}
          />
        </>
      }
    >
      <Toolbar>
        <ProgressBar fraction={(index + 1) / STEPS.length} label={t('location.setUp.title')} />
      </Toolbar>
      <Scroll key={asks} isLocked={form.isSaving}>
        <Stack gap="xs">
          <Text role="heading" variant="heading">
            {question}
          </Text>
          <Text variant="small" tone="muted">
            {t(`location.setUp.${asks}.lead`)}
          </Text>
        </Stack>
        <Body control={form.control} onDone={goOn} />
      </Scroll>
    </Screen>
  );
}
