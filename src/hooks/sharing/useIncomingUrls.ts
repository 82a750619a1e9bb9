import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { extractLinkPayload } from 'domain/sharing/linkUrl';
import { useServices } from 'hooks/common/useServices';
import { useSheets } from 'hooks/common/useSheets';

const FILE_URL_PATTERN = /^(content|file):/i;

/** Opens the screen for a shared link or a file from another app. Any other URL only brings the app forward. */
export function useIncomingUrls(): void {
  const navigation = useNavigation();
  const { links } = useServices();
  const { dismissSheet } = useSheets();

  useEffect(() => {
    function openUrl(url: string | null): void {
      if (url === null) return;
      if (FILE_URL_PATTERN.test(url)) {
        navigation.navigate('GpxImport', { uri: url });
        return;
      }
      const payload = extractLinkPayload(url);
      if (payload !== null) navigation.navigate('SharedRoute', { payload });
    }

    links
      .consumeLaunchUrl()
      .then(openUrl, (error: unknown) =>
        console.warn('Reading the launch URL failed', error),
      );
    return links.subscribeToUrls((url) => {
      // An open sheet would stay above the new screen and act on the old one.
      if (FILE_URL_PATTERN.test(url) || extractLinkPayload(url) !== null)
        dismissSheet();
      openUrl(url);
    });
  }, [links, navigation, dismissSheet]);
}
