import type { MyProfile } from '@cuetown/contract';
import { i18n } from '../src/i18n';
import type { PushMessage, PushService } from '../src/platform/device';
import { queryClient } from '../src/services/queryCache';
import { socketService } from '../src/services/socket.service';
import { describeNotice } from '../src/utils/noticeText';

interface Notifier {
  askPermission: () => Promise<unknown>;
  raise: (message: PushMessage) => unknown;
}

/** Stands in for a push vendor: it raises a local notification for each socket event that would be pushed. */
export function createLocalPush({ askPermission, raise }: Notifier): PushService {
  return {
    register: () => askPermission().then(() => null),

    onMessage(callback) {
      function deliver(body: string) {
        const message = { title: i18n.t('common.appName'), body };
        raise(message);
        callback(message);
      }
      const stops = [
        socketService.on('notice:new', (notice) => deliver(describeNotice(notice))),
        socketService.on('message:new', ({ senderId }) => {
          const me = queryClient.getQueryData<MyProfile>(['me']);
          // A notification cannot be taken back, so it leaves out the text, which can.
          if (me && senderId !== me.id && !me.mutedNotices.includes('messages'))
            deliver('You have a new message');
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
