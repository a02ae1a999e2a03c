import type Ionicons from '@expo/vector-icons/Ionicons';
import { create } from 'zustand';
import { i18n } from '../i18n';

export interface Question {
  title: string;
  /** What will go, and who will be told. */
  message: string;
  confirmLabel: string;
  /** `null` leaves the second button out. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

export interface MenuItem {
  label: string;
  icon: keyof typeof Ionicons.glyphMap;
  onPress: () => unknown;
  destructive?: boolean;
  /** Disabled while the app is offline or the account is read-only. */
  writes?: boolean;
}

export const useDialogStore = create<{
  question?: Question & { answer: (confirmed: boolean) => void };
  menu?: { title: string; items: MenuItem[] };
}>(() => ({}));

export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useDialogStore.setState({ question: undefined });
      resolve(confirmed);
    };
    useDialogStore.setState({ question: { ...question, answer } });
  });
}

export const inform = (news: Pick<Question, 'title' | 'message'>): Promise<unknown> =>
  confirm({ ...news, confirmLabel: i18n.t('common.done'), cancelLabel: null });

export function showMenu(title: string, items: (MenuItem | false | null | undefined)[]): void {
  useDialogStore.setState({ menu: { title, items: items.filter((item) => !!item) } });
}
