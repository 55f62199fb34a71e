/** Records what was shared: `sharedTexts`, and `sharedFiles` as `{ fileName, bytes }`. */
export function createFakeSharing() {
  const sharedTexts = [];
  const sharedFiles = [];
  return {
    sharedTexts,
    sharedFiles,
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareFile({ fileName, chunks }) {
      const receivedChunks = [];
      for await (const chunk of chunks) {
        receivedChunks.push(chunk);
      }
      sharedFiles.push({ fileName, bytes: new Uint8Array(Buffer.concat(receivedChunks)) });
    },
  };
}
