import type { LocalFiles } from '../../src/platform/files';

export const browserFiles: LocalFiles = {
  toUploadPart: async ({ uri }) => (await fetch(uri)).blob(),
  clear: () => Promise.resolve(),
};
