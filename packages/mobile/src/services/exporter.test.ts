import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import { createDeviceExporter } from './exporter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_NAME = 'Hoistwise-2027-01-10-Car-stalls.pdf';

// jest-expo backs expo-file-system's own File class with an in-memory file system.
beforeEach(() => {
  jest.mocked(Sharing.shareAsync).mockClear();
  jest.mocked(Print.printToFileAsync).mockImplementation(async (options) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(`PDF of ${options?.html}`);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test('shares the printed PDF under its file name', async () => {
  await createDeviceExporter().sharePdf({ html: 'report', fileName: FILE_NAME });
  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    new File(Paths.cache, FILE_NAME).uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('a second export replaces the first file', async () => {
  await createDeviceExporter().sharePdf({ html: 'first', fileName: FILE_NAME });
  await createDeviceExporter().sharePdf({ html: 'second', fileName: FILE_NAME });
  expect(await new File(Paths.cache, FILE_NAME).text()).toBe('PDF of second');
});

test('a print failure does not open the share sheet', async () => {
  jest.mocked(Print.printToFileAsync).mockRejectedValue(new Error('No space left'));
  await expect(createDeviceExporter().sharePdf({ html: '', fileName: FILE_NAME })).rejects.toThrow(
    'No space',
  );
  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await createDeviceExporter().shareText('Unit: Car 2');
  expect(share).toHaveBeenCalledWith({ message: 'Unit: Car 2' });
});
