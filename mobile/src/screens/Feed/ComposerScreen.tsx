import { POST_LIMITS, type BusinessSummary } from '@cuetown/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormScreen, SwitchField, TextField } from '../../components/form';
import { MediaField } from '../../components/form/MediaField';
import { Screen, Scroll } from '../../components/layout';
import { IconButton, Note, Stack, Text } from '../../components/ui';
import { useDraftForm, useDraftStatus, useStartingDraft, type Draft } from '../../hooks/useDraft';
import type { ScreenProps } from '../../utils/routes';
import { VIDEO_LIMITS } from '../../utils/videos';

export function ComposerScreen({ route: { params } }: ScreenProps<'Composer'>) {
  const { t } = useTranslation();
  const business = params?.business;
  const start = useStartingDraft(business?.id);
  const status = useDraftStatus(business?.id);
  const title = t(business ? 'posts.composer.businessTitle' : 'posts.composer.title');
  if (start) return <Composer title={title} start={start} business={business} />;
  return (
    <Screen title={title}>
      <Scroll>{status === 'sending' && <Note icon="cloud-upload" text={t('posts.draft.sending')} />}</Scroll>
    </Screen>
  );
}

function Composer({ title, start, business }: { title: string; start: Draft; business?: BusinessSummary }) {
  const { t } = useTranslation();
  const { form, progress, discard } = useDraftForm(start, business?.id);
  const isKept = useDraftStatus(business?.id) === 'waiting';
  const [isPreparing, setIsPreparing] = useState(false);
  return (
    <FormScreen
      leavesFreely
      title={title}
      form={form}
      submit={{ label: t('posts.composer.submit'), disabled: isPreparing }}
      action={
        isKept && <IconButton icon="trash-outline" label={t('posts.draft.discard')} onPress={discard} />
      }
      footer={
        isKept && (
          <Text variant="caption" tone="muted" centred>
            {t('posts.draft.kept')}
          </Text>
        )
      }
    >
      {business && (
        <Note
          tone="business"
          icon="storefront"
          text={t('posts.composer.asBusiness', { name: business.name })}
        />
      )}
      {/* A change made while the post is on its way would not be in it. */}
      <Stack gap="md" style={form.isSaving && styles.held}>
        <TextField
          control={form.control}
          name="text"
          kind="prose"
          autoFocus={!isKept}
          label={t('posts.composer.text')}
          placeholder={business ? undefined : t('posts.composer.placeholder')}
          limit={POST_LIMITS.text.max}
        />
        <MediaField
          allowVideo
          control={form.control}
          name="media"
          label={t('posts.composer.media')}
          hint={t('posts.composer.mediaHint', { ...VIDEO_LIMITS, photos: String(POST_LIMITS.photos) })}
          limit={POST_LIMITS.photos}
          progress={progress}
          onPreparing={setIsPreparing}
        />
        {!business && (
          <SwitchField
            control={form.control}
            name="showNearby"
            icon="location"
            label={t('posts.composer.showNearby')}
            hint={t('posts.composer.showNearbyHint')}
          />
        )}
      </Stack>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ held: { pointerEvents: 'box-only' } });
