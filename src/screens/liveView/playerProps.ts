import type { LiveView } from '../../api/liveViews';

/** A player fills its parent, and loads for as long as it is mounted. */
export interface PlayerProps {
  liveView: LiveView;
  onFrame: () => void;
  onError: () => void;
}
