import Constants from 'expo-constants';
import { Platform, Share } from 'react-native';

export const APP_VERSION = Constants.expoConfig?.version ?? 'unknown';

/** The reader picks the recipient. The message holds no reading data. */
export async function shareFeedback(): Promise<void> {
  const title = 'Reading List Planner feedback';
  const message = `${title}\nVersion ${APP_VERSION} (${Platform.OS})\n\n`;
  try {
    await Share.share({ title, message }, { subject: title });
  } catch (error) {
    // A browser reports a cancelled sheet as an error.
    if (!(error instanceof Error && error.name === 'AbortError')) throw error;
  }
}
