/** A phone app is installed whole and updated by its store, so there is nothing to set up. */
export function enableOfflineLaunch(_onUpdateReady: (applyUpdate: () => void) => void): void {}
