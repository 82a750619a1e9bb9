export const library = {
  title: 'Library',
  count_one: '{{count}} saved route',
  count_other: '{{count}} saved routes',
  freeCount: '{{used}} of {{limit}} free routes saved',
  search: 'Search your routes',
  pasteLink: 'Paste link',
  importGpx: 'Import GPX',
  loading: 'Opening your Library…',
  emptyTitle: 'No saved routes yet – plan one',
  emptyMessage:
    'Routes you save stay on your phone and open without a connection.',
  planRoute: 'Plan a route',
  noMatchTitle: 'No routes match “{{query}}”',
  noMatchMessage: 'Check the spelling, or try fewer words.',
  showAll: 'Show all routes',
  loadFailedTitle: 'Your Library could not be opened',
  loadFailedMessage: 'Nothing has been changed or deleted.',
  moreActions: 'More actions for {{name}}',
  sources: {
    generated: 'Planned',
    road: 'Road Book',
    gpx: 'GPX file',
    link: 'Shared link',
    drive: 'From a drive',
  },
  actions: {
    saved: 'Saved',
    navigate: 'Navigate',
    exportGpx: 'Export GPX',
    needsPro: 'Needs Pro',
  },
  saved: 'Saved to your Library',
  alreadySaved: 'Already in your Library',
  saveFailed:
    'The route could not be saved. Check that your phone has free space.',
  renameRoute: 'Rename route',
  nameLabel: 'Route name',
  deleteRoute: 'Delete route',
  deleted: 'Deleted “{{name}}”',
  deleteFailed: 'The route could not be deleted. It is still in your Library.',
  restoreFailed:
    'The route could not be brought back. Check that your phone has free space.',
  detail: {
    loading: 'Opening the route…',
    loadFailedTitle: 'This route could not be opened',
    missingTitle: 'This route is no longer in your Library',
    openLibrary: 'Open Library',
  },
  history: {
    unreadable: {
      title: 'Your history can’t be read',
      message:
        'Your routes and drives are encrypted, and this phone no longer has their key. That can happen after moving to a new phone or restoring a backup. Nothing has been deleted.',
    },
    newerVersion: {
      title: 'Update Bendwise to continue',
      message:
        'Your routes and drives were saved by a newer version of the app. They are safe, and will be here once you update.',
    },
    failed: {
      title: 'Your history could not be opened',
      message:
        'Nothing has been changed. Unlock your phone, check that it has free space and try again.',
    },
    stillUnavailable: 'Your history still can’t be opened.',
    startAfresh: 'Start afresh',
    confirmTitle: 'Delete the unreadable history?',
    confirmMessage:
      'Your old routes, drives, photos and videos will be removed from this phone for good. Your settings and any Pro purchase stay.',
    confirm: 'Delete and start afresh',
    replaceFailed: 'Bendwise could not start afresh. Try again.',
  },
} as const;
