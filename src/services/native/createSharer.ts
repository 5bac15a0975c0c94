import { Share } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { Sharer } from '../Sharer';

/**
 * iOS. React Native's own share sheet takes a file, and unlike react-native-share it does not link
 * the Photos framework, which would require a permission text for reading the photo library.
 */
export function createSharer(): Sharer {
  return {
    async shareViewAsImage(view, fileName) {
      const filePath = await captureRef(view, { format: 'png', result: 'tmpfile', fileName });
      try {
        await Share.share({ url: filePath });
      } finally {
        releaseCapture(filePath);
      }
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
