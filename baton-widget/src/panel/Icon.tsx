import type { VNode } from 'preact';
import { ICON_PATHS, type IconName } from '../icons';

export function Icon({ name }: { name: IconName }): VNode {
  return (
    <svg viewBox="0 0 24 24" aria-hidden="true">
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
