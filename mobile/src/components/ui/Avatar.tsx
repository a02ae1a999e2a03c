import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { avatarGradients, colors, radius } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** An empty `name`, as before the profile has loaded, shows a person icon. */
  name: string;
  url?: string | null;
  size?: number;
  ringed?: boolean;
}

/** The first letters of the first two words, or the first symbol of a name that has no letters. */
function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return letters.slice(0, 2).join('').toUpperCase() || (Array.from(name)[0] ?? '');
}

function gradientOf(name: string) {
  const sum = Array.from(name).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return avatarGradients[sum % avatarGradients.length] ?? avatarGradients[0];
}

export function Avatar({ name, url, size = 44, ringed }: Props) {
  return (
    <View aria-hidden>
      {ringed && <View style={styles.ring} />}
      <LinearGradient colors={gradientOf(name)} style={[styles.disc, { width: size, height: size }]}>
        {name ? (
          <Text
            variant="strong"
            allowFontScaling={false}
            style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
          >
            {getInitials(name)}
          </Text>
        ) : (
          <Icon name="person" size={size / 2} />
        )}
        {!!url && (
          <Image
            source={url}
            recyclingKey={url}
            alt=""
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, overflow: 'hidden' },
  ring: {
    position: 'absolute',
    inset: -4,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.pill,
  },
});
