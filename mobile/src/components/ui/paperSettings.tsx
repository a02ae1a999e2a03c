import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';

type IconProps = ComponentProps<typeof MaterialCommunityIcons>;

/** The `settings` of `PaperProvider`. Its default icons are exposed to screen readers as unlabelled images. */
export const paperSettings = {
  icon: ({ name, size, color }: IconProps) => (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />
  ),
};
