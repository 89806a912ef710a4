export const site = {
  otherTab: {
    title: 'Kladde is open in another tab',
    hint: 'Kladde works in one tab at a time. Everything you have entered stays saved.',
    action: 'Use Kladde in this tab',
    waitingHint: 'Waiting for the other tab. If nothing happens, close that tab.',
  },
  unsupported: {
    title: 'Kladde cannot run here',
    hint: 'Open Kladde at an address that starts with https://, in an up-to-date browser.',
  },
  update: {
    message: 'A new version of Kladde is ready.',
    install: 'Update',
    postpone: 'Later',
  },
} as const;
