import type { ReactElement } from 'react';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';

interface Props {
  title: string;
}

export function LoadingScreen({ title }: Props): ReactElement {
  return (
    <Screen
      header={
        <Header title={title} hasBackButton>
          <ConnectionBanner />
        </Header>
      }
    >
      <Skeleton rowCount={3} />
    </Screen>
  );
}
