/** Stands in for the file system and the mail composer: the browser downloads the attachment. */
export function createMailStandIns({ hasAccount }) {
  const fileNamesByUri = new Map();
  return {
    files: {
      writeTemporaryFile(fileName, text) {
        const uri = URL.createObjectURL(new Blob([text]));
        fileNamesByUri.set(uri, fileName);
        return uri;
      },
    },
    mail: {
      isAvailable: async () => hasAccount,
      async composeMessage({ attachmentUri }) {
        const link = document.createElement('a');
        link.href = attachmentUri;
        link.download = fileNamesByUri.get(attachmentUri);
        link.click();
      },
    },
  };
}
