import {
  archiveName,
  type AccountDeletionReply,
  type ContentCounts,
  type ContentKind,
  type CountedContent,
  type DeleteAccountDto,
  type DeleteContentDto,
  type DeletedContent,
  type DeletionPreview,
  type OwnItem,
  type Page,
} from '@cuetown/contract';
import { DateTime } from 'luxon';
import { i18n } from '../i18n';
import { device } from '../platform/device';
import { Failure } from '../utils/failure';
import { api, authHeaders, type PageRequest } from './api';

/** Deleting years of content can exceed the default request timeout. */
const BULK_DELETION_TIMEOUT_MS = 120_000;

export const ownDataService = {
  getCounts: () => api.get<ContentCounts>('/own-content'),
  listItems: (page: PageRequest, kind: ContentKind) => api.page<Page<OwnItem>>(`/own-content/${kind}`, page),
  countItems: (kind: ContentKind, before?: string) =>
    api.get<CountedContent>(`/own-content/${kind}/count`, { before }),
  deleteItems: (kind: ContentKind, dto: DeleteContentDto) =>
    api.post<DeletedContent>(
      `/own-content/${kind}/delete`,
      dto,
      dto.before ? { timeout: BULK_DELETION_TIMEOUT_MS } : undefined,
    ),
  restoreItems: (kind: ContentKind, ids: string[]) => api.post(`/own-content/${kind}/restore`, { ids }),
  previewDeletion: () => api.get<DeletionPreview>('/users/me/deletion-preview'),
  deleteAccount: (dto: DeleteAccountDto) => api.delete<AccountDeletionReply>('/users/me', dto),

  /** Returns the name of the saved file, or `null` if the user cancelled saving. */
  async downloadArchive(onProgress: (receivedBytes: number) => void): Promise<string | null> {
    // `saveDownload` bypasses `api`, so this request refreshes an expired access token first.
    await ownDataService.previewDeletion();
    const { apiUrl, sharing } = device();
    const fileName = archiveName(DateTime.now().toFormat('yyyy-MM-dd-HHmmss', { numberingSystem: 'latn' }));
    try {
      const url = `${apiUrl}/users/me/archive`;
      const isSaved = await sharing.saveDownload({ url, fileName, headers: authHeaders(), onProgress });
      return isSaved ? fileName : null;
    } catch {
      throw new Failure(i18n.t('ownData.download.failed'));
    }
  },
};
