import type {
  ChatDeletions,
  Conversation,
  Message,
  OpenConversationDto,
  Page,
  SendMessageDto,
} from '@cuetown/contract';
import { api, type PageRequest } from './api';
import { socketService } from './socket.service';

export const chatService = {
  list: (page: PageRequest) => api.page<Page<Conversation>>('/conversations', page),
  open: (dto: OpenConversationDto) => api.post<Conversation>('/conversations', dto),
  read: (id: string) => api.get<Conversation>(`/conversations/${id}`),
  unread: () => api.get<{ count: number }>('/conversations/unread'),
  deletions: (since?: string) => api.get<ChatDeletions>('/conversations/deletions', { since }),
  markRead: (id: string, until: string) => api.post(`/conversations/${id}/read`, { until }),
  messages: (id: string, page: PageRequest) =>
    api.page<Page<Message>>(`/conversations/${id}/messages`, page, { limit: 40 }),
  send: async (dto: SendMessageDto) =>
    (await socketService.ask<{ message: Message }>('message:send', dto)).message,
  deleteMessage: (id: string) => api.delete(`/messages/${id}`),
};
