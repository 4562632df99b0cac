import type { UseQueryResult } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Page, TopBar } from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { useAccount } from '@/features/session/AccountContext';

interface ReportPageProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  exportButton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The frame of every report. A member who is not an administrator sees a role message. */
export function ReportPage<Data>({
  title,
  query,
  exportButton,
  children,
}: ReportPageProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useAccount();
  return (
    <Page>
      <TopBar title={title}>{isAdmin && exportButton}</TopBar>
      {isAdmin ? (
        <QueryContent query={query}>{children}</QueryContent>
      ) : (
        <EmptyState
          icon={Lock}
          title={t('reports.adminOnly')}
          message={t('reports.adminOnlyHint')}
        />
      )}
    </Page>
  );
}
