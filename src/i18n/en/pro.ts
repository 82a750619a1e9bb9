export const pro = {
  title: 'Bendwise Pro',
  seePlans: 'See Pro plans',
  notNow: 'Not now',
  freePlan: 'Free plan',
  routesLeft: '{{remaining}} of {{limit}} routes left today',
  everythingUnlocked: 'Everything is unlocked',
  limits: {
    dailyGenerations: {
      title: 'You have used today’s {{freeGenerations}} free routes',
      message:
        'You get {{freeGenerations}} more at midnight. With Pro you can keep planning now.',
    },
    savedRoutes: {
      title: 'The free plan keeps {{freeRoutes}} routes',
      message:
        'This route is not saved yet. With Pro you can keep as many as you like.',
    },
    passThroughPoints: {
      title: 'The free plan allows {{freePoints}} pass-through points',
      message: 'With Pro, a route can pass through up to {{proPoints}} places.',
    },
    recordingSeconds: {
      title: 'The free plan records {{freeHours}} hours a drive',
      message:
        'Your drive is saved. With Pro, recording runs for as long as you do.',
    },
    memories: {
      title: 'The free plan keeps {{freeMemories}} memories',
      message:
        'Delete one to make room, or pin as many photos, videos and notes as you like with Pro.',
    },
    gpx: {
      title: 'GPX files are part of Pro',
      message:
        'Bring in routes from other planners, and send routes and drives to your sat nav.',
    },
    samplingRate: {
      title: 'The sampling rate is part of Pro',
      message:
        'The free plan records a point every second. With Pro you can record less often and use less storage.',
    },
    fullRoadBook: {
      title: 'This road is part of Pro',
      message:
        'One road in each pack is free. Pro opens them all, each with its map, height chart and driving notes.',
    },
    fewerBumps: {
      title: 'Fewer bumps is part of Pro',
      message:
        'Pro compares the routes it finds and picks the one with the fewest mapped speed bumps.',
    },
    recordsAndBreakdowns: {
      title: 'Records and breakdowns are part of Pro',
      message:
        'See your personal records, your distance month by month and a summary of each year.',
    },
  },
  status: {
    free: 'You are on the free plan',
    pro: 'You have Pro. Thank you!',
    active: 'Active',
    renews: 'Renews on {{date}}',
    expires: 'Ends on {{date}}',
    lifetime: 'Yours for good',
    manageTitle: 'Manage or cancel',
    manage: 'Your subscription is in your app store’s settings.',
  },
  benefits: {
    roadBook: 'All {{roadCount}} roads in the Road Book',
    unlimited: 'Unlimited routes, recording and memories',
    passThrough: 'Up to {{proPoints}} pass-through points',
    fewerBumps: 'Routes with fewer speed bumps',
    gpx: 'GPX import and export',
    records: 'Records, monthly and yearly totals',
  },
  plans: {
    label: 'Plans',
    change: 'Change plan',
    monthly: { name: 'Monthly', note: 'Cancel any time' },
    annual: { name: 'Annual', note: 'Billed once a year' },
    lifetime: { name: 'Lifetime', note: 'Pay once' },
    perMonth: '{{price}} a month',
    current: '{{plan}} plan',
  },
  terms:
    'Subscriptions renew until you cancel them in your app store, even after you buy Lifetime. Fair use is {{proGenerations}} generated routes a day.',
  continueWith: 'Continue with {{plan}}',
  purchasing: 'Waiting for the store…',
  restore: 'Restore purchase',
  loadingPlans: 'Loading the plans…',
  unavailableTitle: 'The store is unavailable',
  unavailableMessage:
    'Plans cannot be shown or bought right now. Everything you already have keeps working.',
  purchased: 'Welcome to Bendwise Pro',
  restored: 'Your purchase is restored',
  notices: {
    pending: {
      title: 'Your purchase is pending',
      message: 'Pro starts as soon as the store approves the payment.',
    },
    purchaseFailed: {
      title: 'The purchase did not go through',
      message:
        'Your plan has not changed. Check your payment method and try again.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'The store has no Bendwise purchase for this account.',
    },
    restoreFailed: {
      title: 'The store could not be reached',
      message:
        'Your plan has not changed. Check your connection and try again.',
    },
  },
} as const;
