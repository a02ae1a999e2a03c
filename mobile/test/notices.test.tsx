import { waitFor } from '@testing-library/react-native';
import { useNotices, useUnreadNotices } from '../src/hooks/useNotices';
import { noticesService } from '../src/services/notices.service';
import { createPage, mockFirstResponse, renderQueryHook } from './support/render-screen';

test("opening the notices clears a withdrawn notice from the bell's count", async () => {
  mockFirstResponse(noticesService, 'unread', { count: 1 }).mockResolvedValue({ count: 0 });
  mockFirstResponse(noticesService, 'list', createPage());
  const unreadCount = renderQueryHook(useUnreadNotices);
  await waitFor(() => expect(unreadCount.current).toBe(1));

  renderQueryHook(useNotices);

  await waitFor(() => expect(unreadCount.current).toBe(0));
});
