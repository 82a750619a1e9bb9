export const sharing = {
  shareLink: 'Share link',
  send: 'Send link',
  copy: 'Copy link',
  copied: 'Link copied',
  failed:
    'The link could not be shared. Check that your phone has free space and try again.',
  note: 'The route travels inside the link, so nothing is uploaded. Anyone with the link can see it.',
  startChoice: 'What to share',
  hideStart: 'Hide where it starts',
  hideStartDetail: 'Leaves out about {{radius}} around the start',
  wholeRoute: 'Whole route',
  wholeRouteDetail: 'Shows exactly where you set off',
  tooShortToHide: 'This route stays too close to its start to hide it',
  pasteTitle: 'Open a shared route',
  pasteLabel: 'Route link',
  pastePlaceholder: 'Paste the link here',
  notALink: 'That is not a Bendwise route link.',
  pasteSubmit: 'Open route',
  sharedWithYou: 'Shared with you',
  saveToLibrary: 'Save to Library',
  openInLibrary: 'Open in Library',
  pasteAnother: 'Paste another link',
  damaged: {
    title: 'This link is damaged',
    message:
      'It was cut short or changed on the way. Ask the sender to copy the link and send it again.',
  },
  newerVersion: {
    title: 'This link needs a newer Bendwise',
    message: 'Update the app, then open the link again.',
  },
} as const;
