import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFolio } from '../shell/folio-context';
import type { EnginePage } from './engine-page';

export function EnginePageView({ page }: { page: EnginePage }): ReactNode {
  const { WebView } = useFolio().services;
  const { connection } = useStore(page.mount);
  if (!connection) return null;
  return (
    <WebView
      key={connection.token}
      ref={connection.webView}
      html={connection.html}
      onMessage={connection.receive}
      onKilled={page.onKilled}
    />
  );
}
