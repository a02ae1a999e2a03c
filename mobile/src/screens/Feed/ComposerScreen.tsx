import { POST_LIMITS, type BusinessSummary } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { SwitchField, TextField } from '../../components/form';
import { DraftFormScreen, PendingDraftScreen } from '../../components/form/DraftFormScreen';
import { MediaField } from '../../components/form/MediaField';
import { Note } from '../../components/ui';
import { useInitialDraft } from '../../hooks/useDraft';
import { usePostForm, type PostValues } from '../../hooks/usePostForm';
import { useMe } from '../../hooks/useProfile';
import { POST_DRAFT_NAME } from '../../store/draftStore';
import type { ScreenProps } from '../../utils/routes';
import { VIDEO_LIMITS } from '../../utils/videos';

export function ComposerScreen({ route: { params } }: ScreenProps<'Composer'>) {
  const { t } = useTranslation();
  const business = params?.business;
  const draftName = business?.id ?? POST_DRAFT_NAME;
  const showNearby = useMe().data?.discoverable ?? false;
  const initialValues = useInitialDraft<PostValues>(draftName, { text: '', media: [], showNearby });
  const title = t(business ? 'posts.composer.businessTitle' : 'posts.composer.title');
  if (!initialValues) return <PendingDraftScreen title={title} draftName={draftName} />;
  return <Composer title={title} draftName={draftName} initialValues={initialValues} business={business} />;
}

interface ComposerProps {
  title: string;
  draftName: string;
  initialValues: PostValues;
  business?: BusinessSummary;
}

function Composer({ title, draftName, initialValues, business }: ComposerProps) {
  const { t } = useTranslation();
  const form = usePostForm(draftName, initialValues, business?.id);
  return (
    <DraftFormScreen title={title} form={form} submit={{ label: t('posts.composer.submit') }}>
      {business && (
        <Note
          tone="business"
          icon="storefront"
          text={t('posts.composer.asBusiness', { name: business.name })}
        />
      )}
      <TextField
        control={form.control}
        name="text"
        kind="prose"
        autoFocus={!form.isStored}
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
    </DraftFormScreen>
  );
}
