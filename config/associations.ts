import type { ExpoConfig } from 'expo/config';

type IntentFilter = NonNullable<
  NonNullable<ExpoConfig['android']>['intentFilters']
>[number];

const GPX_TYPE_IDENTIFIER = 'com.topografix.gpx';

/** Many providers label a GPX file with one of the generic types. */
const GPX_MIME_TYPES = [
  'application/gpx+xml',
  'application/gpx',
  'application/xml',
  'text/xml',
  'application/octet-stream',
];

export const GPX_INTENT_FILTER: IntentFilter = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: GPX_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
};

export const GPX_INFO_PLIST = {
  UTImportedTypeDeclarations: [
    {
      UTTypeIdentifier: GPX_TYPE_IDENTIFIER,
      UTTypeDescription: 'GPS Exchange Format',
      UTTypeConformsTo: ['public.xml'],
      UTTypeTagSpecification: {
        'public.filename-extension': ['gpx'],
        'public.mime-type': ['application/gpx+xml'],
      },
    },
  ],
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'GPS Exchange Format',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: [GPX_TYPE_IDENTIFIER],
    },
  ],
  LSSupportsOpeningDocumentsInPlace: false,
};

export function createShareLinkIntentFilter(siteUrl: URL): IntentFilter {
  return {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [
      {
        scheme: 'https',
        host: siteUrl.hostname,
        pathPrefix: `${siteUrl.pathname.replace(/\/+$/, '')}/r/`,
      },
    ],
  };
}
