import type { PropsWithChildren } from 'react';

interface PanelSectionProps extends PropsWithChildren {
  title: string;
  /** The simulated state, which stays visible while the section is collapsed. */
  status?: string;
}

export function PanelSection({ title, status, children }: PanelSectionProps) {
  return (
    <details>
      <summary>
        {title} <span>{status}</span>
      </summary>
      <div>{children}</div>
    </details>
  );
}
