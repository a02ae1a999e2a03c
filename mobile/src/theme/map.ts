import { colors, tint } from '@cuetown/contract';

export const mapColors = {
  land: '#18241F',
  water: '#07141B',
  park: '#163024',
  road: '#2B3B34',
  grid: tint(colors.text, 0.04),
  label: colors.muted,
  labelHalo: colors.background,
} as const;

/** For Google's map, on Android. Apple's takes no colours, only a dark mode. */
export const googleMapStyle = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: mapColors.label }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.labelHalo }] },
  { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: mapColors.road }] },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: mapColors.park }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.road }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];
