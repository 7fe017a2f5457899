import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { lengthOf } from '../../domain/span';
import { type Take, voiceOf } from '../../domain/takes/take';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { playMine, stopPlaying } from '../../stores/shadowing/listening';
import { selectAudioOwner } from '../../stores/shadowing/selectors';
import { takeChosen } from '../../stores/shadowing/slice';
import { removeTake } from '../../stores/shadowing/takes';
import { Dialog } from '../common/Dialog';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';

interface Props {
  takes: Take[];
  chosen: Take;
  onClose(): void;
}

export function TakesSheet({ takes, chosen, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const playing = useAppSelector(selectAudioOwner) === 'mine' ? chosen : null;
  const [takeToDelete, setTakeToDelete] = useState<Take | null>(null);
  const numberOf = (take: Take): { number: number } => ({
    number: takes.indexOf(take) + 1,
  });

  if (takeToDelete) {
    return (
      <Dialog
        isDestructive
        title={t('shadowing.deleteQuestion', numberOf(takeToDelete))}
        confirmLabel={t('common.delete')}
        onConfirm={() => {
          setTakeToDelete(null);
          dispatch(stopPlaying());
          void dispatch(removeTake(takeToDelete));
        }}
        onClose={() => setTakeToDelete(null)}
      />
    );
  }

  return (
    <Sheet title={t('shadowing.takes')} onClose={onClose}>
      {[...takes].reverse().map(take => (
        <Fragment key={take.id}>
          <Divider />
          <Row>
            <IconButton
              icon={take === playing ? 'stop' : 'play'}
              label={t(
                take === playing ? 'shadowing.stopTake' : 'shadowing.playTake',
                numberOf(take),
              )}
              onPress={() => {
                if (take === playing) return dispatch(stopPlaying());
                dispatch(takeChosen(take.id));
                void dispatch(playMine());
              }}
            />
            <View style={layout.fill}>
              <ListRow
                role="radio"
                label={format.withSpeed(
                  t('shadowing.take', numberOf(take)),
                  take.speed,
                )}
                detail={`${format.seconds(lengthOf(voiceOf(take)), 1)} · ${format.dayAndTime(take.createdAt)}`}
                isOn={take === chosen}
                endIcon={
                  take === chosen ? 'radio-button-on' : 'radio-button-off'
                }
                onPress={() => {
                  dispatch(takeChosen(take.id));
                  onClose();
                }}
              />
            </View>
            <IconButton
              icon="trash-outline"
              label={t('shadowing.deleteTake', numberOf(take))}
              onPress={() => setTakeToDelete(take)}
            />
          </Row>
        </Fragment>
      ))}
    </Sheet>
  );
}
