import { nanoid } from '@reduxjs/toolkit';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import type { ScreenProps } from '../../core/routes';
import { titleFromFileName } from '../../domain/films/title';
import { useAppDispatch } from '../../hooks/store';
import { addFilm } from '../../stores/library/addFilm';
import { openFilm } from '../../stores/openFilm/openFilm';
import { Header } from '../common/Header';
import { LeaveGuard } from '../common/LeaveGuard';
import { Page } from '../common/Page';
import { ScrollArea } from '../common/ScrollArea';
import { TitleField } from '../film/TitleField';
import { SubtitleStep } from '../import/SubtitleStep';
import { useSubtitleDrafts } from '../import/useSubtitleDrafts';
import { useVideoImport } from '../import/useVideoImport';
import { VideoStep } from '../import/VideoStep';
import { Button } from '../ui/Button';
import { Spinner } from '../ui/Spinner';

export function AddFilmScreen({
  navigation,
}: ScreenProps<'AddFilm'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const scroll = useRef<ScrollView>(null);
  const [id] = useState(() => nanoid());
  const importing = useVideoImport(id);
  const subtitles = useSubtitleDrafts();
  const [typedTitle, setTypedTitle] = useState<string | null>(null);
  const [phase, setPhase] = useState<'editing' | 'saving' | 'saved'>('editing');

  const { status } = importing;
  const video = status?.kind === 'imported' ? status.video : undefined;
  const hasFile = status?.kind === 'imported' || status?.kind === 'copying';
  const title = typedTitle ?? (hasFile ? titleFromFileName(status.name) : null);
  const subtitleStep = { subtitles, durationMs: video?.durationMs };

  // The title is the last card, and so the one that the keyboard would cover.
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () =>
      scroll.current?.scrollToEnd(),
    );
    return () => shown.remove();
  }, []);

  useEffect(() => {
    if (phase !== 'saved') return;
    void dispatch(openFilm(id));
    navigation.replace('FilmHome');
  }, [phase, id, dispatch, navigation]);

  async function save(): Promise<void> {
    if (!video || !title) return;
    setPhase('saving');
    const film = {
      id,
      title: title.trim(),
      video,
      subtitles: subtitles.drafts,
    };
    const isSaved = await importing.save(addFilm(film));
    setPhase(isSaved ? 'saved' : 'editing');
  }

  return (
    <Page
      header={<Header title={t('library.addFilm')} />}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={
            !video ||
            !title?.trim() ||
            phase !== 'editing' ||
            subtitles.isPicking
          }
          onPress={save}
        />
      }
    >
      <ScrollArea ref={scroll}>
        <VideoStep status={status} onChoose={importing.choose} />
        <SubtitleStep step={2} slot="english" {...subtitleStep} />
        <SubtitleStep step={3} slot="native" {...subtitleStep} />
        <TitleField
          step={4}
          title={title}
          value={title ?? ''}
          onChangeText={setTypedTitle}
        />
      </ScrollArea>
      {subtitles.isPicking && <Spinner />}
      <LeaveGuard
        isOn={(hasFile || Boolean(typedTitle)) && phase === 'editing'}
        question={t('import.discardQuestion')}
      />
    </Page>
  );
}
