// A phone's Back reaches modals and the navigator by itself, and it has no tab to close.

export function useBrowserBack(_layer: 'screen' | 'overlay', _onBack: (() => void) | null): void {}

export function useUnloadWarning(_unsaved: boolean): void {}
