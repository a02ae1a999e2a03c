import type { GeoPoint } from '@cuetown/contract';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { i18n } from '../i18n';
import { positionService } from '../services/position.service';
import { confirm } from '../store/dialogStore';
import { usePlaceStore, usePositionStore } from '../store/placeStore';
import { useMe } from './useProfile';

export interface Origin {
  /** For query keys. It names the origin and holds no coordinates, so a cached list outlives GPS drift. */
  key: string;
  /** The point to send, or nothing, with which the server measures from the home area. */
  resolve: () => Promise<GeoPoint | undefined>;
}

export function useOrigin(): Origin {
  const place = usePlaceStore((state) => state.place);
  return {
    key: place.kind === 'city' ? `city:${place.city.id}` : place.kind,
    async resolve() {
      if (place.kind === 'position') return (await positionService.getPosition()) ?? undefined;
      return place.kind === 'city' ? place.city.point : undefined;
    },
  };
}

/** The place being browsed, as far as it is known now: its name for a header, and its point for a map. */
export function useBrowsedPlace(): { label: string; point?: GeoPoint } {
  const { t } = useTranslation();
  const place = usePlaceStore((state) => state.place);
  const position = usePositionStore((state) => state.position);
  const { data: me } = useMe();
  useEffect(() => {
    if (place.kind !== 'position') return;
    void positionService.getPosition();
    // The position and the permission can both change while the app is in the background.
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void positionService.getPosition();
    });
  }, [place.kind]);
  if (place.kind === 'city') return { label: place.city.name, point: place.city.point };
  if (place.kind === 'home') return { label: me?.homeLabel || t('location.home'), point: me?.homePoint };
  return {
    label: t(position === null ? 'location.noPosition' : 'location.position'),
    point: position ?? me?.homePoint,
  };
}

async function offerSystemSettings(): Promise<void> {
  const isConfirmed = await confirm({
    title: i18n.t('location.settings.title'),
    message: i18n.t('location.settings.message'),
    confirmLabel: i18n.t('location.settings.open'),
  });
  if (isConfirmed) await Linking.openSettings();
}

/** For a control that asks for the position. `problem` says why the last try gave none. */
export function useLocate() {
  const { t } = useTranslation();
  const [state, setState] = useState<'locating' | 'denied' | 'noFix'>();
  async function locate(): Promise<GeoPoint | null> {
    setState('locating');
    const { canAskAgain } = await positionService.getPermission();
    // Request regardless of `canAskAgain`: on Android it is a heuristic, and the prompt may still appear.
    const position = await positionService.requestPosition();
    const { granted } = await positionService.getPermission();
    if (position) setState(undefined);
    else setState(granted ? 'noFix' : 'denied');
    if (!granted && !canAskAgain) await offerSystemSettings();
    return position;
  }
  const isLocating = state === 'locating';
  const problem = state && !isLocating ? t(`location.${state}`) : undefined;
  return { locate, isLocating, problem, clearProblem: () => setState(undefined) };
}
