export function createFakeSharer() {
  const sharer = {
    shared: [] as ({ fileName: string } | { text: string })[],
    isFailing: false,
    async recordShare(item: { fileName: string } | { text: string }) {
      if (sharer.isFailing) {
        throw new Error('Sharing failed');
      }
      sharer.shared.push(item);
    },
    shareViewAsImage: (_view: unknown, fileName: string) => sharer.recordShare({ fileName }),
    shareText: (text: string) => sharer.recordShare({ text }),
  };
  return sharer;
}
