import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { OutputFile } from '../../ports/device';
import type { ViewerPort } from '../../ports/libraryPorts';
import { share, withTemporaryFile } from '../device/files';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Android lists viewers for the VIEW intent only. iOS offers them in the share sheet. */
function openWithIntent(file: OutputFile): Promise<void> {
  return withTemporaryFile(file, ({ contentUri }) =>
    startActivityAsync('android.intent.action.VIEW', {
      data: contentUri,
      type: file.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    }),
  );
}

export const viewer: ViewerPort = {
  openFile: Platform.OS === 'android' ? openWithIntent : share.shareFile,
  openUrl: async (url) => void (await openURL(url)),
  openSettings,
};
