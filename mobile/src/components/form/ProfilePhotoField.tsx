import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { photoChoices } from '../../hooks/photoChoices';
import { usePickedMedia } from '../../hooks/usePickedMedia';
import type { ProfilePhoto } from '../../hooks/useProfile';
import { showMenu } from '../../store/dialogStore';
import { colors, spacing } from '../../theme';
import { toast } from '../../utils/toast';
import { Avatar, Icon, Inline, Stack, Text, Touchable } from '../ui';
import type { FieldProps } from './FieldFrame';
import { useSubmitLock } from './submitLock';

interface Props<Values extends FieldValues> extends Pick<FieldProps<Values>, 'control' | 'name'> {
  /** Gives the initials that show while there is no photo. */
  displayName: string;
  size?: number;
}

export function ProfilePhotoField<Values extends FieldValues>({
  control,
  name,
  displayName,
  size = 104,
}: Props<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const photo = field.value as ProfilePhoto;
  const label = t(photo ? 'media.changePhoto' : 'media.addPhoto');
  const { isPreparing, awaitMedia } = usePickedMedia({
    onReady: ([pickedPhoto]) => field.onChange(pickedPhoto),
    onError: toast.failed,
  });
  useSubmitLock(isPreparing);

  const showPhotoMenu = () =>
    showMenu(label, [
      ...photoChoices(1, awaitMedia),
      !!photo && {
        label: t('media.removePhoto'),
        icon: 'trash',
        destructive: true,
        onPress: () => field.onChange(null),
      },
    ]);
  return (
    <Stack align="center">
      <Touchable label={label} disabled={isPreparing} onPress={showPhotoMenu} style={styles.target}>
        <Avatar ringed name={displayName} url={typeof photo === 'string' ? photo : photo?.uri} size={size} />
        <Inline gap={6}>
          {isPreparing ? (
            <ActivityIndicator aria-hidden size="small" color={colors.accent} />
          ) : (
            <Icon name="camera" size={16} tone="accent" />
          )}
          <Text variant="smallStrong" tone="accent">
            {label}
          </Text>
        </Inline>
      </Touchable>
      {fieldState.error && (
        <Text role="alert" variant="small" tone="danger" centred>
          {fieldState.error.message}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ target: { alignItems: 'center', gap: 14, padding: spacing.xs } });
