import { ConversationScreen } from '../../screens/Chats/ConversationScreen';
import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Conversation: { id: string };
    }
  }
}

export const chatScreens: Screens = { Conversation: ConversationScreen };
