import type { Sharing } from '@/lib/services/sharing';

async function downloadFile(fileName: string, content: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
}

export const browserSharing: Sharing = {
  shareJsonFile: downloadFile,
  shareText: (text) => downloadFile('riseform.txt', text),
};
