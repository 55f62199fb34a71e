import { previewAlerts } from './previewAlerts';

export const previewSharing = {
  shareText: (text) => previewAlerts.showAlert({ title: 'Share', message: text }),
  async shareFile({ fileName, chunks }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(await Array.fromAsync(chunks)));
    link.download = fileName;
    link.click();
  },
};
