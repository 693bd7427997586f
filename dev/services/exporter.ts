import type { Exporter } from '@/services/exporter';

/** Downloads what a phone would share: the PDF's HTML, which the browser can print, or the text. */
export function createFakeExporter(): Exporter {
  function downloadFile(content: string, fileName: string, type: string): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type }));
    link.download = fileName;
    link.click();
  }

  return {
    sharePdf: async ({ html, fileName }) => downloadFile(html, `${fileName}.html`, 'text/html'),
    shareText: async (text) => downloadFile(text, 'callback-record.txt', 'text/plain'),
  };
}
