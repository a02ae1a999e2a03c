import { SetUpProfileDto, type GameType, type Skill } from '@cuetown/contract';
import { useEffect } from 'react';
import { useDtoForm } from '../../hooks/useDtoForm';
import { photoUrlFor, useSetUpProfile, type ProfilePhoto } from '../../hooks/useProfile';
import { createAccountStore } from '../../store/accountStore';
import { browse, usePositionStore } from '../../store/placeStore';
import type { HomeArea } from '../../utils/homeArea';

interface Draft {
  displayName: string;
  gameTypes: GameType[];
  skill: Skill | null;
}

export interface Answers extends Draft {
  photo: ProfilePhoto;
  home: HomeArea | null;
  discoverable: boolean;
}

const NO_DRAFT: Draft = { displayName: '', gameTypes: [], skill: null };

/** A phone may end the app while its camera or its settings are in front. */
const draftStore = createAccountStore('setUp', NO_DRAFT);

export function useSetUpForm() {
  const setUp = useSetUpProfile();
  const defaults: Answers = { ...draftStore.getState(), photo: null, home: null, discoverable: false };
  const form = useDtoForm({
    dto: SetUpProfileDto,
    defaults,
    toInput: ({ home, ...answers }) => ({ ...answers, ...home }),
    shownAt: { homePoint: 'home', homeLabel: 'home', photoUrl: 'photo' },
    async submit(dto, { photo }) {
      // Before saving, because Home opens and loads its lists as soon as the profile exists.
      browse({ kind: usePositionStore.getState().position ? 'position' : 'home' });
      await setUp.submit({ ...dto, photoUrl: await photoUrlFor(photo) });
      draftStore.setState(NO_DRAFT);
    },
  });

  const { subscribe, clearErrors } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type, values: { displayName, gameTypes, skill } }) {
          if (type !== 'change') return;
          draftStore.setState({ displayName, gameTypes, skill });
          // The form checks again by itself only after the last step was sent.
          clearErrors(name as keyof Answers);
        },
      }),
    [subscribe, clearErrors],
  );

  return form;
}
