import type { ShareMenu } from './shareMenuContract';

export const shareMenu: ShareMenu = {
  offer: async ({ name, mimeType, bytes }) => {
    try {
      await navigator.share({ files: [new File([bytes], name, { type: mimeType })] });
      return true;
    } catch (error) {
      return (error as Error).name === 'AbortError';
    }
  },
  async removeCopies() {},
};
