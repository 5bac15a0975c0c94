export const common = {
  appName: 'Aseel',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  continue: 'Continue',
  done: 'Done',
  dismiss: 'Dismiss',
  tryAgain: 'Try again',
  openSettings: 'Open phone settings',
  clearSearch: 'Clear search',
  increase: 'Increase {{name}}',
  decrease: 'Decrease {{name}}',
  listSeparator: ', ',
  tabs: { Today: 'Today', Library: 'Library', Programs: 'Programs' },
  tasbeeh: 'Tasbeeh',
  storageFaults: {
    readFailed: {
      title: 'Your data could not be opened',
      message: 'Nothing has been overwritten. Tap to try again.',
    },
    writeFailed: {
      title: 'Your change was not saved',
      message: 'Check that the phone has free space, then tap to try again.',
    },
    newerVersion: {
      title: 'Your data is from a newer Aseel',
      message: 'Update the app to save changes.',
    },
  },
  recovery: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your saved duas and settings are safe.',
    action: 'Start again',
  },
} as const;
