import type { GeoPoint } from '@cuetown/contract';
import { useMutation } from '@tanstack/react-query';
import { i18n } from '../i18n';
import { positionService } from '../services/position.service';
import { Failure } from '../utils/failure';
import { toast } from '../utils/toast';

async function findPosition(): Promise<GeoPoint> {
  const position = await positionService.request();
  if (!position) throw new Failure(i18n.t('venues.map.noPosition'));
  return position;
}

/** Asks for the current position, and says so if there is none. */
export function useLocate() {
  const { mutateAsync, isPending } = useMutation({ mutationFn: findPosition });
  return {
    isLocating: isPending,
    locate: (onFound: (position: GeoPoint) => void) => mutateAsync().then(onFound, toast.failed),
  };
}
