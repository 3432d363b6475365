import { useAppStore } from '@/hooks/useAppStore';
import { OverlayModal } from './OverlayModal';
import { ToastView } from './ToastView';
import { useToastLifecycle } from './useToastLifecycle';

/** Shows the current sheet or dialog, and the current toast above it. */
export function OverlayHost() {
  const overlay = useAppStore('overlay', (state) => state.queue[0]);
  const { toast, opacity } = useToastLifecycle();
  const toastView = toast && <ToastView toast={toast} opacity={opacity} />;

  // A modal is a native window of its own, so only its children can appear above it.
  return overlay ? <OverlayModal overlay={overlay}>{toastView}</OverlayModal> : toastView;
}
