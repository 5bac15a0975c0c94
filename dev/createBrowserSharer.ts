import { toPng } from 'html-to-image';
import type { Sharer } from '../src/services/Sharer';

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}

/** Downloads what the phone would hand to the share sheet. */
export function createBrowserSharer(): Sharer {
  return {
    async shareViewAsImage(view, fileName) {
      downloadFile(
        `${fileName}.png`,
        await toPng(view as unknown as HTMLElement, { pixelRatio: 3 }),
      );
    },
    async shareText(text) {
      downloadFile('dua.txt', `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`);
    },
  };
}
