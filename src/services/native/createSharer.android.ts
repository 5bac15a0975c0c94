import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { Sharer } from '../Sharer';

export function createSharer(): Sharer {
  return {
    async shareViewAsImage(view, fileName) {
      // view-shot may write a file to the external cache, which the share FileProvider cannot serve.
      const dataUri = await captureRef(view, { format: 'png', result: 'data-uri' });
      await Share.open({
        url: dataUri,
        type: 'image/png',
        filename: fileName,
        useInternalStorage: true,
        failOnCancel: false,
      });
    },
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
  };
}
