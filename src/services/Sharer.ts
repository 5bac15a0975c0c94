import type { View } from 'react-native';

/** Each method resolves when the system share sheet closes, also if the user cancelled it. */
export interface Sharer {
  /** `view` must be laid out, opaque and not collapsable. `fileName` has no extension. */
  shareViewAsImage(view: View, fileName: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
