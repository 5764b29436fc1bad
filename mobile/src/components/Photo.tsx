import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTranslation } from '../locales';
import { getServices } from '../services/registry';
import { spacing, useColors } from '../theme';
import { AppText, Icon } from './ui';

type Props = Pick<ImageProps, 'contentFit'> & {
  /** A `photoUrl` of the API, or the URI of a local file. */
  url: string;
  label: string;
  /** Leaves the words out of the failed state. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The API's URLs are relative, and their signature changes daily while their path stays. */
function getImageSource(url: string): ImageSource {
  if (!url.startsWith('/media/')) return { uri: url };
  return { uri: getServices().apiUrl + url, cacheKey: url.split('?')[0] };
}

/** An image with its loading and failed states. */
export function Photo({ url, label, contentFit = 'cover', isCompact = false, style }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  return (
    <View style={style}>
      {status !== 'loaded' && (
        <View
          style={[
            styles.placeholder,
            status === 'failed' && { backgroundColor: colors.surfaceVariant },
          ]}
        >
          {status === 'loading' ? (
            <ActivityIndicator color={colors.textSecondary} />
          ) : (
            <Icon name="image-outline" size={28} color="textSecondary" />
          )}
          {status === 'failed' && !isCompact && (
            <AppText variant="secondary" color="textSecondary" align="center">
              {t('notes.photo.failed')}
            </AppText>
          )}
        </View>
      )}
      <Image
        source={getImageSource(url)}
        accessibilityLabel={label}
        // A disk cache would keep photos on the phone after a sign-out or an erasure.
        cachePolicy="memory"
        contentFit={contentFit}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={[StyleSheet.absoluteFill, status === 'failed' && styles.hidden]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  hidden: { opacity: 0 },
});
