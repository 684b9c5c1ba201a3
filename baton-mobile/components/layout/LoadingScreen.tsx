import type { ReactElement } from 'react';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { LoadingState } from '../connection/LoadingState';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';

interface Props {
  title: string;
}

export function LoadingScreen({ title }: Props): ReactElement {
  return (
    <Screen
      isScrollable
      header={
        <Header title={title} hasBackButton>
          <ConnectionBanner />
        </Header>
      }
    >
      <LoadingState rowCount={3} isTextOnly />
    </Screen>
  );
}
