import { useEffect, useState } from 'react';

import { getServices } from '@/core/services/registry';

const HIDE_DELAY_MS = 4000;

interface ControlsVisibility {
  isVisible: boolean;
  /** Shows the controls and restarts their timeout. */
  showControls: () => void;
  hideControls: () => void;
}

/** The controls hide after a timeout, which does not run while `isPinned`. */
export function useControlsVisibility(isPinned: boolean): ControlsVisibility {
  // Every update stores a new object, so showing visible controls restarts the timeout.
  const [state, setState] = useState({ isVisible: true });
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);

  useEffect(() => getServices().screenReader.subscribeToState(setIsScreenReaderEnabled), []);

  useEffect(() => {
    if (!state.isVisible || isPinned) return;
    const timeout = setTimeout(() => setState({ isVisible: false }), HIDE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [state, isPinned]);

  return {
    isVisible: state.isVisible || isScreenReaderEnabled,
    showControls: () => setState({ isVisible: true }),
    hideControls: () => setState({ isVisible: false }),
  };
}
