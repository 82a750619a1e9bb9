import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { extractLinkPayload } from 'domain/sharing/linkUrl';
import { useServices } from 'hooks/common/useServices';
import { useSheets } from 'hooks/common/useSheets';

/** Room for the longest link and the message around it. */
const MAX_TEXT_LENGTH = 20_000;

export interface LinkPaste {
  /** Opens the route link on the clipboard, or asks for one when there is none. */
  pasteLink(): Promise<void>;
  requestLink(): Promise<void>;
}

export function useLinkPaste(): LinkPaste {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links } = useServices();
  const { requestText } = useSheets();

  async function openLink(text: string): Promise<void> {
    navigation.navigate('SharedRoute', {
      payload: extractLinkPayload(text) ?? '',
    });
  }

  async function requestLink(): Promise<void> {
    await requestText({
      title: t('sharing.pasteTitle'),
      label: t('sharing.pasteLabel'),
      placeholder: t('sharing.pastePlaceholder'),
      submitLabel: t('sharing.pasteSubmit'),
      maxLength: MAX_TEXT_LENGTH,
      validateText: (text) =>
        extractLinkPayload(text) === null ? t('sharing.notALink') : null,
      onSubmit: openLink,
    });
  }

  function pasteLink(): Promise<void> {
    return links
      .pasteText()
      .then(
        (text) => (extractLinkPayload(text) ? openLink(text) : requestLink()),
        requestLink,
      );
  }

  return { pasteLink, requestLink };
}
