import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';

/** Settles when the browser closes. An Android phone without Custom Tabs uses its own browser. */
export async function openInAppBrowser(url: string): Promise<void> {
  if (await InAppBrowser.isAvailable()) await InAppBrowser.open(url);
  else await Linking.openURL(url);
}
