import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { openFilm } from '../../stores/openFilm/openFilm';
import { ErrorPage } from '../common/ErrorPage';
import { Header } from '../common/Header';
import { Page } from '../common/Page';
import { Spinner } from '../ui/Spinner';

interface Props {
  needsContents: boolean;
  children: ReactElement;
}

/** Shows a screen only while a film is open and, if it needs them, its lines and notes are loaded. */
export function OpenFilmGate({
  needsContents,
  children,
}: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const filmId = useAppSelector(state => state.openFilm.filmId);
  const status = useAppSelector(state => state.openFilm.status);

  // A deleted film's screen is still mounted while it slides away.
  if (filmId === null) return null;
  if (status === 'ready' || !needsContents) return children;

  return status === 'failed' ? (
    <ErrorPage
      kind="screen"
      header={<Header />}
      onRetry={() => void dispatch(openFilm(filmId))}
    />
  ) : (
    <Page header={<Header />}>
      <Spinner />
    </Page>
  );
}
