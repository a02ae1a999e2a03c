import type { Message, MyProfile } from '@cuetown/contract';
import { focusManager } from '@tanstack/react-query';
import { i18n } from '../src/i18n';
import type { PushMessage, PushService } from '../src/platform/device';
import { queryClient } from '../src/services/queryCache';
import { socketService } from '../src/services/socket.service';
import { describeNotice } from '../src/utils/noticeText';

interface Notifier {
  askPermission: () => Promise<unknown>;
  raise: (message: PushMessage) => unknown;
}

/** The server filters notices by `mutedNotices`, but delivers every chat message. */
function shouldNotifyOfMessage({ senderId, conversationId }: Message): boolean {
  const profile = queryClient.getQueryData<MyProfile>(['me']);
  if (!profile || senderId === profile.id || profile.mutedNotices.includes('messages')) return false;
  const threadQuery = queryClient.getQueryCache().find({ queryKey: ['messages', conversationId] });
  const isThreadVisible = threadQuery?.isActive() && focusManager.isFocused();
  return !isThreadVisible;
}

/** Stands in for a push vendor: it raises a local notification for each socket event that would be pushed. */
export function createLocalPush({ askPermission, raise }: Notifier): PushService {
  return {
    register: () => askPermission().then(() => null),

    onMessage(callback) {
      function raiseNotification(body: string) {
        const notification = { title: i18n.t('common.appName'), body };
        raise(notification);
        callback(notification);
      }
      const unsubscribeFromNotices = socketService.on('notice:new', (notice) =>
        raiseNotification(describeNotice(notice)),
      );
      const unsubscribeFromMessages = socketService.on('message:new', (message) => {
        // The body omits `message.text`, which its sender can delete later.
        if (shouldNotifyOfMessage(message)) raiseNotification('You have a new message');
      });
      return () => {
        unsubscribeFromNotices();
        unsubscribeFromMessages();
      };
    },
  };
}
