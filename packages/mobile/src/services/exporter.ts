import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import { PAGE_MARGIN_POINTS } from '@/domain/export/styles';

const PAGE_MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

export interface PdfDocument {
  html: string;
  fileName: string;
}

export interface Exporter {
  /** Prints `html` to a PDF named `fileName` and opens the share sheet. */
  sharePdf(document: PdfDocument): Promise<void>;
  shareText(text: string): Promise<void>;
}

export function createDeviceExporter(): Exporter {
  return {
    sharePdf: async ({ html, fileName }) => {
      const { uri } = await Print.printToFileAsync({ html, margins: PAGE_MARGINS });
      // expo-print names the file with a UUID, which the recipient would see.
      const namedFile = new File(Paths.cache, fileName);
      await new File(uri).move(namedFile, { overwrite: true });
      await Sharing.shareAsync(namedFile.uri, {
        mimeType: 'application/pdf',
        UTI: 'com.adobe.pdf',
      });
    },
    shareText: async (text) => {
      await Share.share({ message: text });
    },
  };
}
