import { useTranslation } from 'react-i18next';
import { ProgressBar, Text } from '../ui';

/** Renders nothing while `fraction` is `undefined`, which means that no upload is running. */
export function UploadProgress({ fraction }: { fraction?: number }) {
  const { t } = useTranslation();
  if (fraction === undefined) return null;
  return (
    <>
      <ProgressBar fraction={fraction} label={t('media.uploading')} />
      <Text variant="captionStrong" tone="accent" centred>
        {t('media.uploaded', { percent: String(Math.round(fraction * 100)) })}
      </Text>
    </>
  );
}
