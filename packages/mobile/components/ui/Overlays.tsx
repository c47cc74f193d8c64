import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastView } from './ToastView';

const useLayers = create<string[]>(() => []);

/** The toast and the dialog. A sheet covers the root, so each sheet mounts these too and the topmost shows them. */
export function Overlays() {
  const id = useId();
  const topmost = useLayers((layers) => layers.at(-1) === id);

  useEffect(() => {
    useLayers.setState((layers) => [...layers, id], true);
    return () => useLayers.setState((layers) => layers.filter((layer) => layer !== id), true);
  }, [id]);

  if (!topmost) return null;
  return (
    <>
      <ToastView />
      <ConfirmDialog />
    </>
  );
}
