import type {
  CreateCommentDto,
  CreatePostDto,
  GeoPoint,
  Page,
  Post,
  PostComment,
  PostsQuery,
} from '@cuetown/contract';
import { api, type PageRequest } from './api';

export const postsService = {
  list: (page: PageRequest, query: PostsQuery) => api.page<Page<Post>>('/posts', page, query),
  read: (id: string, origin?: GeoPoint) => api.get<Post>(`/posts/${id}`, origin),
  create: (post: CreatePostDto) => api.post<Post>('/posts', post),
  delete: (id: string) => api.delete(`/posts/${id}`),
  restore: (id: string) => api.post(`/posts/${id}/restore`),
  setLiked: (id: string, liked: boolean) => (liked ? api.put : api.delete)(`/posts/${id}/like`),
};

export const commentsService = {
  list: (page: PageRequest, postId: string) => api.page<Page<PostComment>>(`/posts/${postId}/comments`, page),
  create: (postId: string, comment: CreateCommentDto) =>
    api.post<PostComment>(`/posts/${postId}/comments`, comment),
  delete: (id: string) => api.delete(`/comments/${id}`),
  restore: (id: string) => api.post(`/comments/${id}/restore`),
};
