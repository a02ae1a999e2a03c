import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { colors, tint, type Tone } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 20, tone = 'text' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}

/** An icon on a tinted square. */
export function IconTile({ name, size = 36, tone = 'accent' }: Props) {
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor: tint(colors[tone], 0.13) },
      ]}
    >
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
