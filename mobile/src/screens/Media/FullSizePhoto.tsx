import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { EmptyState, PinnedFontScale } from '../../components/ui';
import { renewExpiredToken, useAuthHeaders } from '../../hooks/useSession';
import { colors } from '../../theme';

export function FullSizePhoto({
  url,
  label,
  isPrivate,
}: {
  url?: string;
  label: string;
  isPrivate?: boolean;
}) {
  const { t } = useTranslation();
  const headers = useAuthHeaders();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [retryCount, setRetryCount] = useState(0);

  function handleError() {
    setStatus('failed');
    renewExpiredToken();
  }

  function retryLoading() {
    setStatus('loading');
    setRetryCount(retryCount + 1);
  }

  return (
    <View style={styles.frame}>
      <Image
        key={retryCount}
        source={{ uri: url, headers: isPrivate ? headers : undefined }}
        contentFit="contain"
        accessibilityLabel={label}
        onLoad={() => setStatus('loaded')}
        onError={handleError}
        style={[StyleSheet.absoluteFill, status === 'failed' && styles.invisible]}
      />
      {status === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
      )}
      {status === 'failed' && (
        <PinnedFontScale>
          <EmptyState
            icon="image"
            tone="danger"
            title={t('media.failedTitle')}
            text={t('media.failedText')}
            actions={[{ label: t('common.retry'), onPress: retryLoading }]}
          />
        </PinnedFontScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, justifyContent: 'center' }, invisible: { opacity: 0 } });
