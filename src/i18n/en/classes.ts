export const classes = {
  save: {
    undo: 'Undo',
    failed: 'This change was not saved. Check that the device has free storage, then try again.',
  },
} as const;
