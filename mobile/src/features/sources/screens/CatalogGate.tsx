import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { HOUR_MS } from '@/lib/time/localDate';

import { refreshCatalog } from '../catalog';
import type { Catalog } from '../types';

interface CatalogGateProps {
  /** The header while the catalog is unavailable. */
  title: string;
  children: (catalog: Catalog) => ReactNode;
}

/** Refreshes the catalog, and renders `children` with the stored one meanwhile and when offline. */
export function CatalogGate({ title, children }: CatalogGateProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { catalog, catalogRequest, isCacheLoaded } = useAppSelector((state) => state.sources);

  useEffect(() => {
    if (isCacheLoaded) void dispatch(refreshCatalog(HOUR_MS));
  }, [dispatch, isCacheLoaded]);

  if (catalog) return children(catalog);
  return (
    <Screen header={<StackHeader title={title} />}>
      {catalogRequest === 'failed' ? (
        <EmptyState
          icon="cloud-offline"
          title={t('sources.catalogFailedTitle')}
          description={t('sources.catalogFailed')}
          action={{ label: t('common.retry'), onPress: () => void dispatch(refreshCatalog()) }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
