import type { SignInReply } from '@cuetown/contract';
import { create } from 'zustand';

export const useSessionStore = create<{ session: SignInReply | null }>(() => ({ session: null }));

export const currentSession = () => useSessionStore.getState().session;
