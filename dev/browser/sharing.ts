import type { Sharing } from '@/lib/device/sharing';

function download(href: string, name: string): void {
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** The clipboard is real, and a download takes the share sheet's place. */
export const sharing: Sharing = {
  copy: (text) => navigator.clipboard.writeText(text),
  async shareText(text, title) {
    const url = URL.createObjectURL(new Blob([text], { type: 'text/plain' }));
    download(url, `${title}.txt`);
    URL.revokeObjectURL(url);
  },
  sharePicture: async (uri) => download(uri, 'Pocketwright.jpg'),
};
