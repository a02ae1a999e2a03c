import { usersService } from '../src/services/users.service';
import { usePlaceStore } from '../src/store/placeStore';
import { useSessionStore } from '../src/store/sessionStore';
import { findCity } from '../src/utils/cities';

async function browseNewYork(): Promise<void> {
  const { place, recentCities } = usePlaceStore.getState();
  const hasChosen = place.kind !== 'position' || recentCities.length > 0;
  if (hasChosen || !(await usersService.me()).email.endsWith('@cuetown.test')) return;
  const city = findCity('New York');
  if (city) usePlaceStore.setState({ place: { kind: 'city', city }, recentCities: [city] });
}

/** Test logins start in the demo's town, wherever in the world they are run. */
export function startTestLoginsInTown(): void {
  useSessionStore.subscribe(({ session }, before) => {
    if (session?.hasProfile && session.userId !== before.session?.userId)
      browseNewYork().catch(() => undefined);
  });
}
